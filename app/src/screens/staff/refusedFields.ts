import type { TFunction } from 'i18next';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { errorText } from '../../i18n/errorText';
import { ApiError, type FailureCode } from '../../services/api';

/** The field that each of the server's refusals is about. */
export type FieldsByCode<Values extends FieldValues> = Partial<
  Record<FailureCode, FieldPath<Values>>
>;

export function refusedField<Values extends FieldValues>(
  error: unknown,
  fields: FieldsByCode<Values>,
): FieldPath<Values> | undefined {
  return error instanceof ApiError ? fields[error.code] : undefined;
}

/** Puts a refusal beside the field that it is about, if there is one. */
export function showRefusal<Values extends FieldValues>(
  t: TFunction,
  form: Pick<UseFormReturn<Values>, 'setError'>,
  error: unknown,
  fields: FieldsByCode<Values>,
): void {
  const field = refusedField(error, fields);
  if (field)
    form.setError(
      field,
      { message: errorText(t, error) },
      { shouldFocus: true },
    );
}
