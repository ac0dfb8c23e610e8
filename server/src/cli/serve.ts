import { smtpMailer } from '../adapters/mail';
import { chatCompletionsModel } from '../adapters/model/chatCompletions';
import type { Settings } from '../config';
import { SetupError } from '../errors';
import { listenUntilStopped } from './listen';
import { withContext } from './withContext';

export async function serve(settings: Settings): Promise<void> {
  const {
    SMTP_URL,
    MAIL_FROM,
    AI_BASE_URL,
    AI_MODEL,
    AI_API_KEY,
    AI_TIMEOUT_MS,
  } = settings;
  if (!SMTP_URL) {
    throw new SetupError(
      'SMTP_URL must name the relay that mails sign-in codes, such as smtp://127.0.0.1:2525. To look around without one, run the demo.',
    );
  }
  if (!MAIL_FROM)
    throw new SetupError(
      'MAIL_FROM must be the address that sign-in codes come from.',
    );
  const model =
    AI_BASE_URL && AI_MODEL
      ? chatCompletionsModel({
          baseUrl: AI_BASE_URL,
          model: AI_MODEL,
          apiKey: AI_API_KEY,
          timeoutMs: AI_TIMEOUT_MS,
        })
      : null;
  await withContext(
    settings,
    { mailer: smtpMailer(SMTP_URL, MAIL_FROM), model },
    context =>
      listenUntilStopped(context, settings, address =>
        console.log(`Listening on ${address} (the app is at ${address}/app/)`),
      ),
  );
}
