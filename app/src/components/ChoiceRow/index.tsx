import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

interface Props {
  /** Radios belong in a View with `role="radiogroup"`. */
  kind: 'radio' | 'checkbox';
  label: string;
  hint?: string;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export default function ChoiceRow({
  kind,
  label,
  hint,
  checked,
  onPress,
  disabled,
}: Props): ReactElement {
  const colors = useColors();
  const radio = kind === 'radio';
  return (
    <Touchable
      role={kind}
      aria-checked={checked}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.row,
        { backgroundColor: colors.card, borderColor: colors.hairline },
        disabled && styles.disabled,
      ]}
    >
      <View
        style={[
          styles.mark,
          radio && styles.round,
          { borderColor: checked ? colors.action : colors.outline },
          checked && !radio && { backgroundColor: colors.action },
        ]}
      >
        {checked && radio && (
          <View style={[styles.dot, { backgroundColor: colors.action }]} />
        )}
        {checked && !radio && (
          <Check size={14} strokeWidth={3} color={colors.onAction} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="second">
            {hint}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  disabled: { opacity: 0.5 },
  mark: {
    width: 20,
    height: 20,
    borderWidth: 2,
    borderRadius: radius.segment,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.round },
  dot: { width: 10, height: 10, borderRadius: radius.round },
  texts: { flex: 1 },
});
