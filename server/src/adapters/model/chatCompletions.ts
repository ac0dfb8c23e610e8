import * as z from 'zod';
import { answerSchemaFor, instructionsFor } from './instructions';
import type { LanguageModel } from './languageModel';

export interface ChatServer {
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs: number;
}

const MAX_TOKENS = 2000;

const completionSchema = z.object({
  choices: z.tuple(
    [
      z.object({
        message: z.object({ content: z.string() }),
        finish_reason: z.string().nullish(),
      }),
    ],
    z.unknown(),
  ),
});

/** The code is what the log shows of the failure. */
const failure = (code: string): Error =>
  Object.assign(new Error(code), { code });

/** A chat-completions server that the institution hosts, such as llama.cpp or Ollama. */
export function chatCompletionsModel({
  baseUrl,
  model,
  apiKey,
  timeoutMs,
}: ChatServer): LanguageModel {
  return {
    sample: false,
    timeoutMs,
    async advise(figures, language) {
      const response = await fetch(
        `${baseUrl.replace(/\/+$/, '')}/chat/completions`,
        {
          method: 'POST',
          headers: {
            'content-type': 'application/json',
            ...(apiKey && { authorization: `Bearer ${apiKey}` }),
          },
          body: JSON.stringify({
            model,
            max_tokens: MAX_TOKENS,
            messages: [
              { role: 'system', content: instructionsFor(figures, language) },
              { role: 'user', content: JSON.stringify(figures) },
            ],
            response_format: {
              type: 'json_schema',
              json_schema: {
                name: 'study_report',
                schema: answerSchemaFor(figures),
              },
            },
          }),
          // The figures go to the configured address and nowhere else.
          redirect: 'error',
          signal: AbortSignal.timeout(timeoutMs),
        },
      );
      if (!response.ok) {
        await response.body?.cancel();
        throw failure(`HTTP_${response.status}`);
      }
      const [choice] = completionSchema.parse(await response.json()).choices;
      if (choice.finish_reason === 'length') throw failure('ANSWER_CUT_SHORT');
      return JSON.parse(choice.message.content) as unknown;
    },
  };
}
