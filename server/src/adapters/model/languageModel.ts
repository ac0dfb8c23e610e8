import type {
  ExamType,
  Language,
  SubjectKey,
} from '@exam-results/core/constants';

/** All that a model learns of a student. */
export interface Figures {
  examType: ExamType;
  /** Lowest first. */
  subjectRates: Partial<Record<SubjectKey, number>>;
  /** Total nets, oldest first. */
  nets: number[];
}

export interface LanguageModel {
  /** True when the text is fixed, and must be labelled a sample. */
  readonly sample: boolean;
  /** `advise` ends within this time. */
  readonly timeoutMs: number;
  /** The model's answer as parsed JSON, not yet checked. Rejects when the call fails or is too slow. */
  advise(figures: Figures, language: Language): Promise<unknown>;
}
