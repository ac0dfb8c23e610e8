import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, space } from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
}

export default function TitleBar({
  title,
  subtitle,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.slot}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <View style={styles.titles}>
        <AppText variant="title" level={1} align="center" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="second"
            align="center"
            numberOfLines={1}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.slot} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  slot: { width: TOUCH_SIZE, height: TOUCH_SIZE },
  titles: { flex: 1 },
});
