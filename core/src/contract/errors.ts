/** Every error code, with its HTTP status. The comments name the `details` that come with one. */
export const ERROR_STATUS = {
  /** `fields` */
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  request_too_large: 413,
  server_error: 500,

  no_account: 404,
  wrong_code: 401,
  /** `retryAfterMinutes` */
  too_many_attempts: 429,
  mail_failed: 502,

  email_taken: 409,
  student_no_taken: 409,
  section_name_taken: 409,
  last_admin: 409,
  unknown_section: 422,

  future_date: 422,
  nothing_matched: 422,
  preview_expired: 404,
  preview_outdated: 409,
  /** `losingCount` */
  loss_not_accepted: 409,

  file_too_large: 413,
  unpacked_too_large: 413,
  too_many_rows: 413,
  workbook_too_complex: 422,
  file_is_xls: 422,
  file_is_csv: 422,
  file_encrypted: 422,
  file_damaged: 422,
  /** `expected` */
  no_header: 422,
  publisher_report: 422,
  /** `names` of the sheets */
  several_sheets: 422,
  no_rows: 422,
  /** `names` of the headers, `expected`, and the `cells` if those headers are empty */
  unknown_headers: 422,
  /** `names` of the columns */
  missing_columns: 422,
  /** `names` of the columns, and the `row` if they are in a second header */
  repeated_columns: 422,
  /** `foundType` */
  wrong_exam_type: 422,

  consent_required: 403,
  no_results: 409,
  report_discarded: 409,
  daily_limit: 429,
  model_failed: 502,
  model_not_configured: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorDetails {
  fields?: string[];
  names?: string[];
  expected?: string[];
  cells?: string[];
  row?: number;
  foundType?: string;
  losingCount?: number;
  retryAfterMinutes?: number;
}

export interface ErrorBody {
  code: ErrorCode;
  /** English, and names the cause. Clients translate `code`. */
  message: string;
  details?: ErrorDetails;
}
