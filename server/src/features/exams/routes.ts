import {
  examSchema,
  idParams,
  listOf,
  okSchema,
} from '@exam-results/core/contract';
import type { Context } from '../../context';
import { answers, OK, type Api } from '../../http/api';
import { listExams, removeExam } from './service';

export function examRoutes(app: Api, { db, clock }: Context): void {
  app.get(
    '/exams',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'All exams, removed ones too',
        response: answers(listOf(examSchema)),
      },
    },
    async () => ({ items: await listExams(db.direct) }),
  );

  app.post(
    '/exams/:id/remove',
    {
      config: { roles: ['admin'] },
      schema: {
        summary: 'Remove an exam from all students',
        params: idParams,
        response: answers(okSchema),
      },
    },
    async ({ caller, params }) => {
      await db.write(tx => removeExam(tx, clock, caller, params.id));
      return OK;
    },
  );
}
