import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, radius, space, useColors, type Tone } from '../../theme';
import AppText from '../AppText';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** On a featured card, whose ground would swallow the tone's. */
  raised?: boolean;
}

/** As wide as its text in a row; in a column, wrap it in a row. A long label wraps inside it. */
export default function Pill({
  label,
  tone = 'neutral',
  icon: Icon,
  raised = false,
}: Props): ReactElement {
  const colors = useColors();
  const { color, ground } = TONES[tone];
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: colors[raised ? 'card' : ground] },
      ]}
    >
      {Icon && (
        <View>
          <Icon size={14} color={colors[color]} />
        </View>
      )}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.row,
  },
  label: { flexShrink: 1 },
});
