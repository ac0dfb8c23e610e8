import { ERROR_STATUS, type ErrorBody } from '@exam-results/core/constants';
import { ApiError } from './ApiError';

/** What a proxy answers when it cannot reach the server behind it. */
const GATEWAY_STATUSES = [502, 503, 504];

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'code' in body &&
    typeof body.code === 'string' &&
    body.code in ERROR_STATUS
  );
}

/** The failure in an answer of 400 or above, which may be a proxy's and not the server's. */
export function failureOf(status: number, text: string): ApiError {
  const body = parseJson(text);
  if (isErrorBody(body)) return new ApiError(body.code, status, body.details);
  if (GATEWAY_STATUSES.includes(status)) return new ApiError('unreachable');
  if (status === ERROR_STATUS.request_too_large)
    return new ApiError('request_too_large', status);
  return new ApiError('server_error', status);
}
