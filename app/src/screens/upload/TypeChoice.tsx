import { EXAM_TYPES } from '@exam-results/core/constants';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Labelled from '../../components/Labelled';
import Segments from '../../components/Segments';
import { useDraft } from './useDraft';

const OPTIONS = EXAM_TYPES.map(type => ({ value: type, label: type }));

/** The draft's exam type, which the first two steps both show. */
export default function TypeChoice(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: useDraft().form.control,
    name: 'type',
  });
  const label = t('common.examType');
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <Segments
        outlined
        label={label}
        options={OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}
