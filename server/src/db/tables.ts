import type { ExamType, Role } from '@exam-results/core/constants';
import type { Marks } from '@exam-results/core/rules';
import type { Generated } from 'kysely';

/**
 * A row's `key` is its number inside the database and is never reused; its `id` is the random one
 * that the API shows. Instants are ISO text in UTC, and flags are 0 or 1.
 */
export type Flag = 0 | 1;

export interface UserTable {
  key: Generated<number>;
  id: string;
  role: Role;
  full_name: string;
  email: string;
  student_no: string | null;
  /** The name, address and number, folded. */
  search_text: string;
  active: Flag;
  ai_consent_at: string | null;
  /** Goes up whenever the user deletes their results or withdraws consent. */
  erasure_count: Generated<number>;
  /** Exams up to this key existed when the user last deleted their results, and never reach them. */
  withheld_through: Generated<number>;
  created_at: string;
}

/**
 * Only a `live` upload's results count, and an exam has at most one. `removed` was live until an
 * administrator removed its exam.
 */
export type UploadState =
  'preview' | 'live' | 'replaced' | 'undone' | 'removed';

export interface UploadTable {
  key: Generated<number>;
  id: string;
  state: UploadState;
  uploader_key: number | null;
  file_name: string;
  exam_name: string;
  exam_type: ExamType;
  exam_date: string;
  /** Null while it is a preview. */
  exam_key: number | null;
  /** The exam's revision when the preview was made; 0 when there was no such exam. */
  seen_revision: number;
  version: Generated<number>;
  row_count: number;
  matched_count: number;
  /** `matched_count`, less the results that students have since deleted. */
  result_count: number;
  created_at: string;
}

export interface ExamTable {
  /** Also the order in which exams were first uploaded. */
  key: Generated<number>;
  id: string;
  type: ExamType;
  date: string;
  name: string;
  folded_name: string;
  version: number;
  /** Undo falls back no further than this version: the first since the exam was last removed. */
  oldest_restorable: number;
  /** Goes up with every change, which makes waiting previews out of date. */
  revision: number;
  removed_at: string | null;
  removed_by: number | null;
}

/** The exam's type and date stand in the primary key, so that the latest rows are read first. */
interface InExamOrder {
  exam_type: ExamType;
  exam_date: string;
  upload_key: number;
}

export type ErasureKind = 'account' | 'results' | 'consent';

export interface Tables {
  users: UserTable;
  sections: {
    key: Generated<number>;
    id: string;
    name: string;
    folded_name: string;
    grade: number;
  };
  /** `ranked` marks the rows of active students. */
  memberships: {
    section_key: number;
    user_key: number;
    position: number;
    ranked: Flag;
  };

  sign_in_codes: {
    key: Generated<number>;
    user_key: number;
    code_hash: string;
    created_at: string;
    wrong_tries: Generated<number>;
    used: Generated<Flag>;
  };
  tokens: { token_hash: string; user_key: number; last_used_at: string };
  unknown_address_tries: { ip_hash: string; created_at: string };

  exams: ExamTable;
  uploads: UploadTable;
  results: InExamOrder & { student_key: number; steps: number; marks: Marks };
  unmatched_rows: { upload_key: number; sheet_row: number; student_no: string };
  reached_sections: InExamOrder & { section_key: number };
  /** A student's last result, which ranks are read from. */
  standings: {
    exam_type: ExamType;
    student_key: number;
    last_upload_key: number;
    last_steps: number;
  };

  ai_reports: {
    student_key: number;
    exam_type: ExamType;
    id: string;
    /** JSON: the assessment, the plan and the results that they rest on. */
    content: string;
    created_at: string;
  };
  /** A generation under way counts until `held_until`; a finished one (null) counts for its day. */
  ai_generations: {
    key: Generated<number>;
    student_key: number;
    day: string;
    held_until: string | null;
  };

  erasures: {
    key: Generated<number>;
    user_id: string;
    kind: ErasureKind;
    created_at: string;
  };
  /** One row. Deleted data may be left in the files while `wipes_done` is behind `wipes_asked`. */
  installation: { id: string; wipes_asked: number; wipes_done: number };
}
