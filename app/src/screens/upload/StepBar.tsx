import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TitleBar from '../../components/TitleBar';

const STEPS = ['file', 'details', 'preview', 'done'] as const;

export default function StepBar({
  step,
}: {
  step: (typeof STEPS)[number];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TitleBar
      title={t(`upload.${step}.title`)}
      subtitle={t('upload.step', {
        step: STEPS.indexOf(step) + 1,
        steps: STEPS.length,
      })}
      onBack={step === 'done' ? undefined : () => navigation.goBack()}
    />
  );
}
