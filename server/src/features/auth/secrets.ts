import { hash, randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@exam-results/core/constants';

export const newToken = (): string => randomBytes(32).toString('base64url');
export const newCode = (): string =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
export const hashOf = (secret: string): string =>
  hash('sha256', secret, 'base64url');
