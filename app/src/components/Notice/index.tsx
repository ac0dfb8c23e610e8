import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  TONES,
  radius,
  space,
  useColors,
  useCramped,
  type Tone,
} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';

interface Props {
  text: string;
  /** `bad` and `good` report an outcome, so screen readers speak them at once. */
  tone?: Tone;
  onRetry?: () => void;
  retrying?: boolean;
}

const ICONS: Record<Tone, LucideIcon> = {
  good: CircleCheck,
  bad: CircleAlert,
  caution: TriangleAlert,
  info: Info,
  neutral: Info,
};

/** A message that stays. For a failed write: `<Notice tone="bad" text={errorText(t, error)} />`. */
export default function Notice({
  text,
  tone = 'info',
  onRetry,
  retrying,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const cramped = useCramped();
  const { color, ground } = TONES[tone];
  const Icon = ICONS[tone];
  const urgent = tone === 'bad' || tone === 'good';
  useAnnouncement(urgent ? text : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[ground] }]}>
      <View style={cramped ? styles.stacked : styles.line}>
        <Icon size={20} color={colors[color]} />
        <AppText
          role={urgent ? 'alert' : undefined}
          color={color}
          style={!cramped && styles.text}
        >
          {text}
        </AppText>
      </View>
      {onRetry && (
        <Button
          kind="quiet"
          label={t('common.retry')}
          onPress={onRetry}
          busy={retrying}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.md, padding: space.md, borderRadius: radius.row },
  line: { flexDirection: 'row', gap: space.sm },
  stacked: { gap: space.xs },
  text: { flex: 1 },
});
