import type {
  ErrorBody,
  ErrorCode,
  ErrorDetails,
} from '@exam-results/core/constants';

/** A request that is refused, with the code and the cause that the caller is told. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    message: string,
    details?: ErrorDetails,
    cause?: unknown,
  ) {
    super(message, { cause });
    this.body = { code, message, details };
  }
}

/** Something that the operator must mend. The command line prints only its message. */
export class SetupError extends Error {}

/** What may be logged of an error: never its message, which can quote an address or a row. */
export function loggable(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { name: typeof error };
  return {
    name: error.name,
    code: 'code' in error ? error.code : undefined,
    at: error.stack
      ?.slice(error.stack.indexOf(error.message) + error.message.length)
      .split('\n')
      .filter(line => line.startsWith('    at '))
      .map(line => line.slice('    at '.length)),
  };
}
