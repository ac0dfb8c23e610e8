import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { space, useCramped } from '../../theme';
import AppText from '../AppText';

/** A student's last net, at the end of a row. */
export default function NetFigure({
  net,
}: {
  net: number | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const cramped = useCramped();
  if (net === null) return null;
  return (
    <View style={cramped && styles.inLine}>
      <AppText variant="button" align="right">
        {formats.number(net)}
      </AppText>
      <AppText variant="caption" color="second" align="right">
        {t('teacher.net')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  inLine: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
});
