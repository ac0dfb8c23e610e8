import type { ExamType } from '@exam-results/core/constants';

/** Every role's stack has these, from `sharedScreens`. */
export type SharedRoutes = {
  /** Opened by the header's account button; a student has the Profile tab. */
  Account: undefined;
  Privacy: undefined;
  /** A student's Progress as staff see it, starting on `examType`. */
  StudentProgress: { studentId: string; examType: ExamType };
  /** Without `studentId`, the signed-in student's own. */
  ExamDetail: { examId: string; examType: ExamType; studentId?: string };
};

export type SignedOutRoutes = Pick<SharedRoutes, 'Privacy'> & {
  SignIn: undefined;
  Code: { email: string };
};
