import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { space } from '../../theme';
import AppText from '../AppText';
import Bar from '../Bar';

/** How much of a workbook has been sent, from 0 to 1. After that, the server is reading it. */
export default function SendProgress({ sent }: { sent: number }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const percent = Math.floor(sent * 100);
  const text =
    sent < 1
      ? t('upload.sending', { percent: formats.percent(percent) })
      : t('upload.reading');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={text}
      style={styles.progress}
    >
      <Bar
        parts={[{ size: percent, color: 'rateBar' }]}
        whole={100}
        track="hairline"
      />
      <AppText color="second" align="center">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.xs } });
