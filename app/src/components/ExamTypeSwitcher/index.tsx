import type { ExamType } from '@exam-results/core/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Segments from '../Segments';

interface Props {
  types: readonly ExamType[];
  value: ExamType | undefined;
  onChange: (type: ExamType) => void;
}

/** Draws nothing when there are no types. `useExamType` holds the choice that a user's tabs share. */
export default function ExamTypeSwitcher({
  types,
  value,
  onChange,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (types.length === 0) return null;
  return (
    <Segments
      label={t('common.examType')}
      options={types.map(type => ({ value: type, label: type }))}
      value={value}
      onChange={onChange}
    />
  );
}
