import { EXAMS, PLAN_DAYS, type ExamType } from '@exam-results/core/constants';
import { oneLine, subjectKey, type Report } from '@exam-results/core/contract';
import * as z from 'zod';

export type Advice = Pick<Report, 'assessment' | 'plan'>;

const adviceSchema = z.object({
  assessment: z
    .string()
    .overwrite(text => text.split('\n').map(oneLine).join('\n').trim())
    .min(1)
    .max(6000),
  plan: z
    .array(
      z.object({
        day: z.int().min(1).max(PLAN_DAYS),
        subjectKey,
        minutes: z.int().min(1).max(600),
        task: z.string().overwrite(oneLine).min(1).max(1000),
      }),
    )
    .max(PLAN_DAYS * 7),
});

/** Throws unless the model's answer covers every day of the week with this exam type's subjects. */
export function checkedAdvice(answer: unknown, type: ExamType): Advice {
  const advice = adviceSchema
    .refine(
      ({ plan }) => new Set(plan.map(entry => entry.day)).size === PLAN_DAYS,
    )
    .refine(({ plan }) =>
      plan.every(entry =>
        EXAMS[type].subjects.some(({ key }) => key === entry.subjectKey),
      ),
    )
    .parse(answer);
  advice.plan.sort((a, b) => a.day - b.day);
  return advice;
}
