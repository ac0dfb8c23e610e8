import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import AppText from '../AppText';

interface Props {
  net: number;
  maxNet: number;
}

/** A total out of the maximum, as one run of text. */
export default function BigNet({ net, maxNet }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="figure">
      {useFormats().number(net)}{' '}
      <AppText>{t('analysis.latest.outOf', { max: maxNet })}</AppText>
    </AppText>
  );
}
