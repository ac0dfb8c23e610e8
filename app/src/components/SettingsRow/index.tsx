import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors, useCramped } from '../../theme';
import AppText from '../AppText';
import Toggle from '../Toggle';
import Touchable from '../Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  /** A second line: a value, or why the row is disabled. */
  hint?: string;
  onPress: () => void;
  /** Makes the row a switch. */
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export default function SettingsRow({
  icon: Icon,
  label,
  hint,
  onPress,
  checked,
  destructive = false,
  disabled = false,
}: Props): ReactElement {
  const colors = useColors();
  const cramped = useCramped();
  const tone = destructive ? 'bad' : 'text';
  const color = disabled ? 'second' : tone;
  const isSwitch = checked !== undefined;
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, { borderColor: colors.rule }]}
    >
      {!cramped && <Icon size={20} color={colors[color]} />}
      <View style={styles.texts}>
        <AppText variant="reading" color={color}>
          {label}
        </AppText>
        {hint ? <AppText color="second">{hint}</AppText> : null}
      </View>
      {isSwitch && (
        <View style={disabled && styles.disabled}>
          <Toggle on={checked} />
        </View>
      )}
      {!isSwitch && !disabled && (
        <ChevronRight size={18} color={colors.second} />
      )}
    </Touchable>
  );
}

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="bodyStrong" color="second" level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1 },
  disabled: { opacity: 0.5 },
  group: { marginTop: space.md, gap: space.xs },
});
