import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { test as base, openTab, signIn, type Server } from '.';
import { DENIZ } from './student';

export const WEEK = [1, 2, 3, 4, 5, 6, 7].map(day => ({
  day,
  subjectKey: day % 2 ? 'matematik' : 'turkce',
  minutes: 40 + day,
  task: `Task ${day}`,
}));

interface Chat {
  baseUrl: string;
  requests: { messages: { role: string; content: string }[] }[];
  /** What the model writes, or an HTTP status to fail with. By default "Assessment <n>" and WEEK. */
  answer: () => Promise<object | number>;
}

/** A test whose server reaches, through its real adapter, a chat-completions server on loopback. */
export const test = base.extend<{ chat: Chat }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async chat({}, use) {
    const chat: Chat = {
      baseUrl: '',
      requests: [],
      answer: async () => ({
        assessment: `Assessment ${chat.requests.length}`,
        plan: WEEK,
      }),
    };
    const listener = createServer(async (request, response) => {
      chat.requests.push((await json(request)) as Chat['requests'][number]);
      const answer = await chat.answer();
      if (typeof answer === 'number') return response.writeHead(answer).end();
      const message = { content: JSON.stringify(answer) };
      response.end(JSON.stringify({ choices: [{ message }] }));
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    chat.baseUrl = `http://127.0.0.1:${(listener.address() as AddressInfo).port}/v1`;
    await use(chat);
    listener.close().closeAllConnections();
  },

  serverSettings: ({ chat }, use) =>
    use({ AI_BASE_URL: chat.baseUrl, AI_MODEL: 'test-model' }),
});

/** The Coach tab's controls, in either language. */
export function coachOn(page: Page) {
  return {
    consent: page.getByRole('switch', { name: /Allow AI|izin ver/ }),
    generate: page.getByRole('button', {
      name: /Generate assessment|Değerlendirme oluştur/,
    }),
    status: page.getByRole('main').getByRole('status'),
    days: page.getByRole('list', { name: /7.*plan/ }).getByRole('listitem'),
  };
}

/** Signs Deniz in and opens the tab. */
export async function openCoach(page: Page, server: Server, tab = 'Coach') {
  await signIn(page, server, DENIZ.email);
  await openTab(page, tab);
  return coachOn(page);
}

/** A promise, and the function that resolves it. */
export function latch(): [Promise<void>, () => void] {
  let open = () => {};
  return [new Promise(resolve => (open = resolve)), open];
}
