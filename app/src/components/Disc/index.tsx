import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors, useTextScale, type ColorName } from '../../theme';
import AppText from '../AppText';

interface Props {
  icon?: LucideIcon;
  /** In place of an icon: initials, a rank or a day's number. */
  text?: string;
  size?: number;
  ground?: ColorName;
  color?: ColorName;
}

/** A coloured disc, ink with gold by default. One that holds text grows with the text. */
export default function Disc({
  icon: Icon,
  text,
  size = 44,
  ground = 'ink',
  color = 'accent',
}: Props): ReactElement {
  const colors = useColors();
  const variant = size < 40 ? 'captionStrong' : 'rowTitle';
  const scale = Math.min(useTextScale(), 2);
  const side = Icon
    ? size
    : Math.max(size, (variant === 'rowTitle' ? 30 : 24) * scale);
  return (
    <View
      style={[
        styles.disc,
        { minWidth: side, height: side, backgroundColor: colors[ground] },
      ]}
    >
      {Icon ? (
        <Icon size={size * 0.55} color={colors[color]} />
      ) : (
        <AppText variant={variant} color={color}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
