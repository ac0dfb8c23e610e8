import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Engine, Queries } from '../database';

/** Columns whose values PostgreSQL must not copy into its planner statistics, out of reach of deletion. */
const PERSONAL_COLUMNS = {
  users: ['full_name', 'email', 'student_no', 'search_text'],
  sign_in_codes: ['code_hash'],
  tokens: ['token_hash'],
  unknown_address_tries: ['ip_hash'],
  results: ['marks', 'steps'],
  standings: ['recent', 'last_steps'],
  unmatched_rows: ['student_no'],
  ai_reports: ['content'],
};

export async function firstSchema(db: Queries, engine: Engine): Promise<void> {
  const sqlite = engine === 'sqlite';
  const key = sqlite
    ? 'key integer primary key autoincrement'
    : 'key integer generated always as identity primary key';
  const clustered = sqlite ? 'without rowid' : '';

  const statements = `
    create table users (
      ${key},
      id text not null unique,
      role text not null,
      full_name text not null,
      email text not null unique,
      student_no text unique,
      search_text text not null,
      active integer not null,
      ai_consent_at text,
      erasure_count integer not null default 0,
      withheld_through integer not null default 0,
      created_at text not null
    );
    create index users_by_name on users (search_text);

    create table sections (
      ${key},
      id text not null unique,
      name text not null,
      folded_name text not null unique,
      grade integer not null
    );

    create table memberships (
      section_key integer not null references sections,
      user_key integer not null references users,
      position integer not null,
      ranked integer not null,
      primary key (section_key, user_key)
    ) ${clustered};
    create index memberships_by_user on memberships (user_key, position, ranked);

    create table sign_in_codes (
      ${key},
      user_key integer not null references users,
      code_hash text not null,
      created_at text not null,
      wrong_tries integer not null default 0,
      used integer not null default 0
    );
    create index sign_in_codes_by_user on sign_in_codes (user_key);

    create table tokens (
      token_hash text primary key,
      user_key integer not null references users,
      last_used_at text not null
    ) ${clustered};
    create index tokens_by_user on tokens (user_key);

    create table unknown_address_tries (ip_hash text not null, created_at text not null);
    create index unknown_address_tries_by_ip on unknown_address_tries (ip_hash, created_at);

    create table exams (
      ${key},
      id text not null unique,
      type text not null,
      date text not null,
      name text not null,
      folded_name text not null,
      version integer not null,
      oldest_restorable integer not null,
      revision integer not null,
      removed_at text,
      removed_by integer references users,
      unique (type, date, folded_name)
    );

    create table uploads (
      ${key},
      id text not null unique,
      state text not null,
      uploader_key integer references users,
      file_name text not null,
      exam_name text not null,
      exam_type text not null,
      exam_date text not null,
      exam_key integer references exams,
      seen_revision integer not null,
      version integer not null default 0,
      row_count integer not null,
      matched_count integer not null,
      result_count integer not null,
      created_at text not null
    );
    create index uploads_by_exam on uploads (exam_key, version);
    create index uploads_by_uploader on uploads (uploader_key);
    create unique index one_live_upload on uploads (exam_key) where state = 'live';

    create table results (
      student_key integer not null references users,
      exam_type text not null,
      exam_date text not null,
      upload_key integer not null references uploads,
      steps integer not null,
      marks text not null,
      primary key (student_key, exam_type, exam_date, upload_key)
    ) ${clustered};
    create unique index results_by_upload on results (upload_key, student_key);

    create table unmatched_rows (
      upload_key integer not null references uploads,
      sheet_row integer not null,
      student_no text not null,
      primary key (upload_key, sheet_row)
    ) ${clustered};
    create index unmatched_rows_by_number on unmatched_rows (student_no);

    create table reached_sections (
      section_key integer not null references sections,
      exam_type text not null,
      exam_date text not null,
      upload_key integer not null references uploads,
      primary key (section_key, exam_type, exam_date, upload_key)
    ) ${clustered};

    create table standings (
      exam_type text not null,
      student_key integer not null references users,
      last_upload_key integer not null references uploads,
      last_steps integer not null,
      recent text not null,
      primary key (exam_type, student_key)
    ) ${clustered};

    create table ai_reports (
      student_key integer not null references users,
      exam_type text not null,
      id text not null,
      content text not null,
      created_at text not null,
      primary key (student_key, exam_type)
    );

    create table ai_generations (
      ${key},
      student_key integer not null references users,
      day text not null,
      held_until text
    );
    create index ai_generations_by_student on ai_generations (student_key, day);

    create table erasures (
      ${key},
      user_id text not null,
      kind text not null,
      created_at text not null
    );

    create table installation (
      id text primary key,
      wipes_asked integer not null,
      wipes_done integer not null
    )`.split(';');

  if (!sqlite) {
    for (const [table, columns] of Object.entries(PERSONAL_COLUMNS)) {
      statements.push(
        ...columns.map(
          column => `alter table ${table} alter ${column} set statistics 0`,
        ),
      );
    }
  }
  for (const statement of statements) await sql.raw(statement).execute(db);
  await sql`insert into installation values (${randomUUID()}, 0, 0)`.execute(
    db,
  );
}
