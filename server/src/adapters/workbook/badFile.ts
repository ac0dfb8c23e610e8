import type { PlainCause } from '@exam-results/core/sheet';

/** Ends the reading of a file, for a cause that the teacher is told. */
export class BadFile extends Error {
  constructor(readonly code: PlainCause) {
    super(code);
  }
}
