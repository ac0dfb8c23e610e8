import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runCommand, startCommand } from '../../server/test/support/command';
import { startRelay, type Relay } from '../../server/test/support/relay';

export const ADMIN = { email: 'admin@example.com', fullName: 'Aylin Demir' };

export interface Server {
  /** Such as http://127.0.0.1:41234. The app is under /app/. */
  url: string;
  relay: Relay;
  /** Stops the process and keeps its data; `start` brings it back at the same address. */
  stop(): Promise<void>;
  start(): Promise<void>;
  close(): Promise<void>;
}

/** The built server as an operator starts it: an empty data folder, `create-admin`, then `serve`. */
export async function launchServer(
  settings: Record<string, string> = {},
): Promise<Server> {
  const dataDir = await mkdtemp(join(tmpdir(), 'exam-results-e2e-'));
  const relay = await startRelay();
  const env = { DATA_DIR: dataDir, SMTP_URL: relay.url, ...settings };
  const { status, stderr } = runCommand(
    env,
    'create-admin',
    ADMIN.email,
    ADMIN.fullName,
  );
  if (status !== 0) throw new Error(`create-admin failed:\n${stderr}`);
  let running = await startCommand(env);
  const url = running.address;

  async function stop(): Promise<void> {
    await running.stop('SIGKILL');
  }

  return {
    url,
    relay,
    stop,
    async start() {
      running = await startCommand({ ...env, PORT: new URL(url).port });
    },
    async close() {
      await stop();
      await relay.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
