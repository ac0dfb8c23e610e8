import { ROLES } from '@exam-results/core/constants';
import {
  codeRequestSchema,
  okSchema,
  signInSchema,
  verifyRequestSchema,
} from '@exam-results/core/contract';
import type { Context } from '../../context';
import { answers, OK, type Api } from '../../http/api';
import { requestCode, signOut, verifyCode } from './service';

export function authRoutes(app: Api, context: Context): void {
  app.post(
    '/auth/request-code',
    {
      config: { roles: 'anyone' },
      schema: {
        summary: 'Mail a sign-in code',
        body: codeRequestSchema,
        response: answers(okSchema),
      },
    },
    async ({ body, ip }) => {
      await requestCode(context, { ...body, ip });
      return OK;
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { roles: 'anyone' },
      schema: {
        summary: 'Trade a code for a token',
        body: verifyRequestSchema,
        response: answers(signInSchema),
      },
    },
    ({ body }, reply) => {
      reply.header('cache-control', 'no-store');
      return verifyCode(context, body.email, body.code);
    },
  );

  app.post(
    '/auth/sign-out',
    {
      config: { roles: ROLES },
      schema: { summary: 'End this token', response: answers(okSchema) },
    },
    async ({ caller }) => {
      await signOut(context, caller);
      return OK;
    },
  );
}
