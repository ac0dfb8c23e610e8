import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  radius,
  space,
  useColors,
  useCramped,
  type ColorName,
} from '../../theme';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** `danger` confirms in a dialog; `dangerSoft` is a destructive action on a page. */
type ButtonKind =
  'main' | 'accent' | 'quiet' | 'danger' | 'dangerSoft' | 'link';

interface Props {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
}

interface Look {
  color: ColorName;
  fill?: ColorName;
}

const LOOKS: Record<ButtonKind, Look> = {
  main: { color: 'onAction', fill: 'action' },
  accent: { color: 'onAccent', fill: 'accent' },
  quiet: { color: 'text' },
  danger: { color: 'onFill', fill: 'badFill' },
  dangerSoft: { color: 'bad', fill: 'badGround' },
  link: { color: 'link' },
};

export default function Button({
  label,
  onPress,
  kind = 'main',
  icon: Icon,
  busy = false,
  disabled = false,
}: Props): ReactElement {
  const colors = useColors();
  const look = LOOKS[kind];
  const { color, fill }: Look =
    disabled && !busy
      ? { color: 'second', fill: look.fill && 'hairline' }
      : look;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-label={label}
      aria-busy={busy}
      style={[
        styles.button,
        kind !== 'link' && styles.tall,
        kind === 'quiet' && [styles.outlined, { borderColor: colors.outline }],
        fill && { backgroundColor: colors[fill] },
        disabled && !busy && styles.disabled,
      ]}
    >
      {(busy || Icon) && (
        <View aria-hidden>
          {busy ? (
            <ActivityIndicator color={colors[color]} />
          ) : (
            Icon && <Icon size={20} color={colors[color]} />
          )}
        </View>
      )}
      <AppText
        variant={kind === 'link' ? 'bodyStrong' : 'button'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Two buttons of equal width side by side, or stacked when text is large. */
export function ButtonPair({
  first,
  second,
}: {
  first: ReactNode;
  second: ReactNode;
}): ReactElement {
  const cramped = useCramped();
  return (
    <View style={[styles.pair, !cramped && styles.across]}>
      <View style={!cramped && styles.half}>{first}</View>
      <View style={!cramped && styles.half}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  tall: { minHeight: 50 },
  outlined: { borderWidth: 1 },
  disabled: { opacity: 0.8 },
  label: { flexShrink: 1 },
  pair: { gap: space.md },
  across: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
});
