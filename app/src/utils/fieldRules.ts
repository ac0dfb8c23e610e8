import { EMAIL_PATTERN, FIELD_LIMITS } from '@exam-results/core/constants';
import { foldName, normalEmail } from '@exam-results/core/text';
import { string, type StringSchema } from 'yup';

/** An address as the server accepts it. */
export function emailRule(message: string): StringSchema<string> {
  return string()
    .transform(normalEmail)
    .required(message)
    .max(FIELD_LIMITS.email, message)
    .matches(EMAIL_PATTERN, message);
}

/** The phrase, whatever its spaces and letter case, and with İ, I, ı and i alike. */
export function phraseRule(phrase: string): StringSchema<string> {
  return string()
    .required()
    .test(typed => foldName(typed) === foldName(phrase));
}

/** A name as the server stores it: on one line, with single spaces, and not blank. */
export function nameRule(
  maxLength: number,
  messages: { missing: string; tooLong: string },
): StringSchema<string> {
  return string()
    .transform((typed: string) =>
      foldName(typed) === '' ? '' : typed.replace(/\s+/g, ' ').trim(),
    )
    .required(messages.missing)
    .max(maxLength, messages.tooLong);
}
