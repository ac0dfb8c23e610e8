import {
  FIELD_LIMITS,
  ROLES,
  STUDENT_NO_PATTERN,
  type Role,
} from '@exam-results/core/constants';
import type { AccountPatch, User } from '@exam-results/core/contract';
import { normalStudentNo } from '@exam-results/core/text';
import type { TFunction } from 'i18next';
import { array, object, string, type ObjectSchema } from 'yup';
import { emailRule, nameRule } from '../../utils/fieldRules';

export interface AccountValues {
  role: Role;
  fullName: string;
  email: string;
  studentNo: string;
  sectionIds: string[];
}

export const NEW_ACCOUNT: AccountValues = {
  role: 'student',
  fullName: '',
  email: '',
  studentNo: '',
  sectionIds: [],
};

export function valuesOf({
  role,
  fullName,
  email,
  studentNo,
  sectionIds,
}: User): AccountValues {
  return { role, fullName, email, studentNo: studentNo ?? '', sectionIds };
}

export function accountSchema(t: TFunction): ObjectSchema<AccountValues> {
  return object({
    role: string<Role>().required().oneOf(ROLES),
    fullName: nameRule(FIELD_LIMITS.fullName, {
      missing: t('admin.account.fullNameMissing'),
      tooLong: t('upload.tooLong', { max: FIELD_LIMITS.fullName }),
    }),
    email: emailRule(t('admin.account.emailInvalid')),
    studentNo: string()
      .transform(normalStudentNo)
      .defined()
      .when('role', {
        is: 'student',
        then: rule =>
          rule
            .required(t('admin.account.studentNoMissing'))
            .max(
              FIELD_LIMITS.studentNo,
              t('upload.tooLong', { max: FIELD_LIMITS.studentNo }),
            )
            .matches(STUDENT_NO_PATTERN, {
              message: t('admin.account.studentNoInvalid'),
              excludeEmptyString: true,
            }),
      }),
    sectionIds: array(string().required()).required(),
  });
}

/**
 * What to send: nothing from a field that the role hides, and of an existing account only what was
 * changed, so that another administrator's edit to the rest stands.
 */
export function accountBody(
  values: AccountValues,
  before?: User,
): AccountPatch {
  const wanted = {
    ...values,
    studentNo: values.role === 'student' ? values.studentNo : null,
    sectionIds: values.role === 'admin' ? [] : values.sectionIds,
  };
  if (before === undefined) return wanted;
  return Object.fromEntries(
    Object.entries(wanted).filter(
      ([field, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(before[field as keyof AccountValues]),
    ),
  );
}
