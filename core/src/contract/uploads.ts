import * as z from 'zod';
import { day, examType, id, instant, typedName } from './common';
import { FIELD_LIMITS } from './limits';
import { REJECTION_CODES } from './vocabulary';

/** The text parts of the multipart preview request, beside `file`. */
export const examFieldsSchema = z.object({
  name: typedName(FIELD_LIMITS.examName),
  type: examType,
  date: day.refine(
    date => date >= FIELD_LIMITS.earliestExamDate,
    `must not be before ${FIELD_LIMITS.earliestExamDate}`,
  ),
});
export type ExamFields = z.infer<typeof examFieldsSchema>;

const sheetRow = z.object({
  row: z.int().describe('As the spreadsheet numbers it'),
  studentNo: z.string(),
});

export const previewSchema = z.object({
  id,
  rowCount: z.int(),
  matchedCount: z.int(),
  matched: z.array(
    sheetRow.extend({
      fullName: z
        .string()
        .nullable()
        .describe("Null outside the teacher's sections"),
    }),
  ),
  unmatched: z.array(z.string()),
  unmatchedRows: z.array(sheetRow),
  absent: z.array(sheetRow),
  rejected: z.array(
    z.object({
      row: z.int(),
      code: z.enum(REJECTION_CODES),
      studentNo: z.string().nullable(),
      column: z
        .string()
        .nullable()
        .describe('The column at fault; the subject for `over_question_count`'),
    }),
  ),
  emptySubjectRows: z
    .int()
    .describe(
      'Rows in which a subject with only empty cells was read as all blank',
    ),
  withheldCount: z
    .int()
    .describe(
      'Rows of students who deleted their results after this exam first arrived',
    ),
  replaces: z
    .object({
      examId: id,
      version: z.int(),
      losingCount: z
        .int()
        .describe('Students who have the exam now and would not afterwards'),
      uploaderName: z.string().nullable(),
      uploadedAt: instant,
    })
    .nullable(),
});
export type Preview = z.infer<typeof previewSchema>;

export const confirmRequestSchema = z.object({
  acceptLoss: z.boolean().optional(),
});

export const confirmationSchema = z.object({
  examId: id,
  version: z.int(),
  studentCount: z.int(),
});
export type Confirmation = z.infer<typeof confirmationSchema>;

const examStatus = z.enum(['active', 'removed']);

export const uploadSchema = z.object({
  id,
  examId: id,
  examName: z.string(),
  examType,
  examDate: day,
  examStatus,
  version: z.int(),
  uploaderId: id.nullable(),
  uploaderName: z
    .string()
    .nullable()
    .describe('Null once that account is deleted'),
  fileName: z.string(),
  rowCount: z.int(),
  matchedCount: z.int(),
  unmatched: z.array(z.string()),
  createdAt: instant,
  status: z.enum(['applied', 'replaced', 'undone']),
  undo: z
    .discriminatedUnion('effect', [
      z.object({
        effect: z.literal('restore'),
        version: z.int(),
        fileName: z.string(),
      }),
      z.object({ effect: z.literal('remove') }),
      z.object({ effect: z.literal('mark') }),
    ])
    .nullable()
    .describe(
      'What undoing would do: restore an earlier upload, remove the exam, or only mark this one',
    ),
});
export type Upload = z.infer<typeof uploadSchema>;

export const examSchema = z.object({
  id,
  name: z.string(),
  type: examType,
  date: day,
  version: z.int(),
  currentUploadId: id,
  status: examStatus,
  removedBy: id.nullable(),
  removedAt: instant.nullable(),
  studentCount: z.int().describe('Students who have the exam now'),
});
export type Exam = z.infer<typeof examSchema>;
