import type { AddressInfo } from 'node:net';
import { buildApp } from '../app';
import type { Settings } from '../config';
import type { Context } from '../context';
import { loggable, SetupError } from '../errors';
import { keepHouse } from '../housekeeping';
import { WEB_FOLDER } from './bundle';
import { releaseMemoryWhenIdle } from './idleMemory';

/** How long requests under way get to finish when the server is told to stop. */
const GRACE_MS = 8000;

/** Serves until SIGINT or SIGTERM, then finishes the open requests and any erasure that is due. */
export async function listenUntilStopped(
  context: Context,
  settings: Settings,
  announce: (address: string) => void,
): Promise<void> {
  const stopped = new Promise(resolve => {
    // Not `once`: npm passes on the terminal's signal, and that second one must not cut the work short.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
  const app = await buildApp(context, {
    webFolder: WEB_FOLDER,
    proxyCount: settings.TRUST_PROXY,
    log: process.stderr,
  });
  const stopKeepingHouse = await keepHouse(context, error =>
    app.log.error({ error: loggable(error) }, 'housekeeping_failed'),
  );
  try {
    await app
      .listen({ host: settings.HOST, port: settings.PORT })
      .catch((error: unknown) => {
        throw new SetupError(
          `HOST and PORT cannot be listened on. ${String(error)}`,
        );
      });
    const { address, family, port } = app.server.address() as AddressInfo;
    announce(`http://${family === 'IPv6' ? `[${address}]` : address}:${port}`);
    releaseMemoryWhenIdle();
    await stopped;
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    // A connection kept alive after its last answer would hold the server open until the grace ran out.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await app.close();
  } finally {
    await stopKeepingHouse();
  }
}
