import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { openMailbox, type Mailbox } from './mailbox';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const CLI = resolve(ROOT, process.env.DIST_DIR ?? 'dist', 'cli.mjs');

export const ADMIN = { email: 'admin@example.com', fullName: 'Aylin Demir' };

export interface Server {
  /** Such as http://127.0.0.1:41234. The app is under /app/. */
  url: string;
  dataDir: string;
  mailbox: Mailbox;
  /** Stops the process and keeps its data; `start` brings it back at the same address. */
  stop(): Promise<void>;
  start(): Promise<void>;
  close(): Promise<void>;
}

/** Resolves to the address that the server prints once it listens. */
function addressOf(child: ChildProcess): Promise<string> {
  return new Promise((listening, failed) => {
    let output = '';
    const read = (chunk: Buffer) => {
      output += chunk;
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output);
      if (address) listening(address[0]);
    };
    child.stdout?.on('data', read);
    child.stderr?.on('data', read);
    child.once('exit', () =>
      failed(new Error(`The server exited:\n${output}`)),
    );
  });
}

/** The built server as an operator starts it: an empty data folder, `create-admin`, then `serve`. */
export async function launchServer(
  settings: Record<string, string> = {},
): Promise<Server> {
  const dataDir = await mkdtemp(join(tmpdir(), 'exam-results-e2e-'));
  const env = {
    DATA_DIR: dataDir,
    MAIL_FROM: 'results@example.com',
    PORT: '0',
    ...settings,
  };
  await promisify(execFile)(
    process.execPath,
    [CLI, 'create-admin', ADMIN.email, ADMIN.fullName],
    { env },
  );
  const mailbox = await openMailbox();
  let child: ChildProcess | undefined;

  const server: Server = {
    url: '',
    dataDir,
    mailbox,
    async start() {
      child = spawn(process.execPath, [CLI, 'serve'], {
        env: { SMTP_URL: mailbox.url, ...env },
      });
      server.url = await addressOf(child);
      env.PORT = new URL(server.url).port;
    },
    async stop() {
      if (child?.kill('SIGKILL')) await once(child, 'exit');
    },
    async close() {
      await server.stop();
      await mailbox.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  await server.start();
  return server;
}
