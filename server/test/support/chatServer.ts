import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export const week = (subjectKey = 'fen') =>
  [1, 2, 3, 4, 5, 6, 7].map(day => ({
    day,
    subjectKey,
    minutes: 45,
    task: `Task ${day}`,
  }));

export const completion = (content, finish_reason = 'stop') => ({
  choices: [
    {
      finish_reason,
      message: {
        content:
          typeof content === 'string' ? content : JSON.stringify(content),
      },
    },
  ],
});

/** A chat-completions server on loopback. It records what it gets, and `answer` decides what it says. */
export async function startChatServer() {
  const chat = {
    requests: [],
    answer: async () => completion({ assessment: 'Keep going.', plan: week() }),
  };
  const server = createServer(async (request, response) => {
    chat.requests.push({
      url: request.url,
      headers: request.headers,
      body: await text(request),
    });
    const answer = await chat.answer();
    if (typeof answer === 'number') response.writeHead(answer).end();
    else
      response
        .writeHead(200, { 'content-type': 'application/json' })
        .end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return Object.assign(chat, {
    baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
  });
}
