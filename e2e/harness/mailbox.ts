import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface Mailbox {
  url: string;
  /** The sign-in codes mailed to an address, oldest first. */
  codesFor(email: string): string[];
  close(): Promise<void>;
}

function bodyOf(message: string): string {
  const split = message.indexOf('\r\n\r\n');
  const body = message.slice(split);
  return /transfer-encoding: base64/i.test(message.slice(0, split))
    ? Buffer.from(body, 'base64').toString()
    : body.replace(/=\r\n/g, '').replace(/=[0-9A-F]{2}/g, '?');
}

/** A mail relay on loopback. It has a mail's code by the time the server answers the request. */
export async function openMailbox(): Promise<Mailbox> {
  const codes = new Map<string, string[]>();
  const codesFor = (email: string) => codes.get(email) ?? [];
  const relay = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      text(stream).then(message => {
        const found = bodyOf(message).match(/\b\d{6}\b/g) ?? [];
        for (const { address } of envelope.rcptTo)
          codes.set(address, [...codesFor(address), ...found]);
        done();
      }, done);
    },
  });
  const listener = relay.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    codesFor,
    close: () => new Promise(resolve => relay.close(resolve)),
  };
}
