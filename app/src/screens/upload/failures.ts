import type { TFunction } from 'i18next';
import { errorText } from '../../i18n/errorText';
import { failedWith, type FailureCode } from '../../services/api';

const PASSING: FailureCode[] = ['server_error', 'unreachable', 'discarded'];
const STALE: FailureCode[] = [
  'preview_outdated',
  'preview_expired',
  'loss_not_accepted',
  'nothing_matched',
];

/** The same request may well succeed next time. */
export function canRetry(error: unknown): boolean {
  return PASSING.some(code => failedWith(error, code));
}

/** A refusal of a confirmation that the preview allowed, which only a fresh preview can explain. */
export function needsFreshPreview(error: unknown): boolean {
  return STALE.some(code => failedWith(error, code));
}

export function confirmFailureText(t: TFunction, error: unknown): string {
  return failedWith(error, 'unreachable')
    ? t('upload.preview.unanswered')
    : errorText(t, error);
}
