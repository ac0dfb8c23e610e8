import { sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from './api';

/** Serves the app's web build under /app/. */
export async function serveWebApp(app: Api, folder: string): Promise<void> {
  await app.register(async files => {
    files.addHook('onRoute', route => {
      route.config = { ...route.config, roles: 'anyone' };
      route.schema = { hide: true };
    });
    for (const path of ['/', '/app'])
      files.get(path, (_, reply) => reply.redirect('/app/'));
    await files.register(fastifyStatic, {
      root: folder,
      prefix: '/app/',
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        // An asset's name holds a hash of its content.
        const hashed = path.includes(`${sep}assets${sep}`, folder.length);
        response.setHeader(
          'cache-control',
          hashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  });
}
