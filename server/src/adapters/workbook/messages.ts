import type { ExamType } from '@exam-results/core/rules';
import type { SheetOutcome } from '@exam-results/core/sheet';

export interface Start {
  /** False when a file is already waiting. */
  warmUp: boolean;
}

export interface Task {
  file: Uint8Array;
  type: ExamType;
}

export interface Answer {
  outcome: SheetOutcome;
  /** What the thread holds after this file. */
  memoryBytes: number;
}

/** A worker says "ready" once, and then answers each task. */
export type WorkerMessage = 'ready' | Answer;
