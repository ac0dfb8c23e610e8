import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';
import type { Api } from './api';

/** Publishes /openapi.json, made from the schemas and roles of the routes registered after this. */
export async function publishOpenApi(app: Api): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Exam Results API', version },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const roles = input.route.config?.roles ?? [];
      if (roles === 'anyone') return { url, schema };
      return {
        url,
        schema: {
          ...schema,
          description: `Roles: ${roles.join(', ')}.`,
          security: [{ token: [] }],
        },
      };
    },
  });
  app.get(
    '/openapi.json',
    { config: { roles: 'anyone' }, schema: { hide: true } },
    () => app.swagger(),
  );
}
