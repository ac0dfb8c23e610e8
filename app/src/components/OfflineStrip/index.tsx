import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { space, useColors } from '../../theme';
import AppText from '../AppText';

export default function OfflineStrip(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  useAnnouncement(t('common.offline'));
  return (
    <View
      role="alert"
      style={[
        styles.strip,
        { backgroundColor: colors.offline, paddingTop: top + space.sm },
      ]}
    >
      <WifiOff size={18} color={colors.onAccent} />
      <AppText variant="bodyStrong" color="onAccent">
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
  },
});
