import { ROLES } from '@exam-results/core/constants';
import {
  consentSchema,
  meSchema,
  okSchema,
  storedDataSchema,
} from '@exam-results/core/contract';
import type { Context } from '../../context';
import { answers, OK, type Api } from '../../http/api';
import { eraseOwn, setConsent, storedDataOf } from './service';

export function erasureRoutes(app: Api, context: Context): void {
  app.get(
    '/me/stored-data',
    {
      config: { roles: ROLES },
      schema: {
        summary: 'What a deletion would take and leave',
        response: answers(storedDataSchema),
      },
    },
    ({ caller }) => context.db.read(tx => storedDataOf(tx, caller)),
  );

  app.put(
    '/me/consent',
    {
      config: { roles: ['student'] },
      schema: {
        summary: 'Allow AI, or withdraw consent and delete the reports',
        body: consentSchema,
        response: answers(meSchema),
      },
    },
    ({ caller, body }) => setConsent(context, caller, body.aiConsent),
  );

  app.delete(
    '/me/results',
    {
      config: { roles: ['student'] },
      schema: {
        summary: "Delete the caller's results, statistics and reports",
        response: answers(okSchema),
      },
    },
    async ({ caller }) => {
      await eraseOwn(context, caller, 'results');
      return OK;
    },
  );

  app.delete(
    '/me',
    {
      config: { roles: ROLES },
      schema: {
        summary: "Delete the caller's account",
        response: answers(okSchema),
      },
    },
    async ({ caller }) => {
      await eraseOwn(context, caller, 'account');
      return OK;
    },
  );
}
