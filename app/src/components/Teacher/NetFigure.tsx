import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import AppText from '../AppText';

/** A student's last net, at the end of a row. */
export default function NetFigure({
  net,
}: {
  net: number | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  if (net === null) return null;
  return (
    <View>
      <AppText variant="button" align="right">
        {formats.number(net)}
      </AppText>
      <AppText variant="caption" color="second" align="right">
        {t('teacher.net')}
      </AppText>
    </View>
  );
}
