import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves when the relay has accepted the mail. */
  send(mail: Mail): Promise<void>;
}

/** For each of looking up, connecting, the greeting and every reply. */
const STEP_TIMEOUT_MS = '8000';
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  const defaults: Record<string, string> = {
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
    // A code opens an account, so it crosses a network only encrypted. A relay on this machine
    // needs no encryption, and seldom has a certificate for its loopback address.
    [LOOPBACK.test(url.hostname) ? 'ignoreTLS' : 'requireTLS']: 'true',
  };
  url.search = new URLSearchParams({
    ...defaults,
    ...Object.fromEntries(url.searchParams),
  }).toString();
  const transport = createTransport(url.href);
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
