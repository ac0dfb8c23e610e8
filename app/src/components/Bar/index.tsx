import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { radius, useColors, type ColorName } from '../../theme';

interface Props {
  /** From the left, in the same unit as `whole`. */
  parts: readonly { size: number; color: ColorName }[];
  whole: number;
  /** What the parts leave. */
  track: ColorName;
}

const HEIGHT = 10;

/** A picture of figures that stand beside it as text. A gap parts its colours for the colour-blind. */
export default function Bar({ parts, whole, track }: Props): ReactElement {
  const colors = useColors();
  const percent = (size: number): string => `${(size / whole) * 100}%`;
  const placed = parts
    .filter(part => part.size > 0)
    .map((part, index, all) => ({
      ...part,
      start: all.slice(0, index).reduce((sum, { size }) => sum + size, 0),
    }));
  return (
    <View
      aria-hidden
      style={[styles.track, { backgroundColor: colors[track] }]}
    >
      <Svg width="100%" height={HEIGHT}>
        {placed.map(({ start, size, color }) => (
          <Rect
            key={color}
            x={percent(start)}
            width={percent(size)}
            height={HEIGHT}
            fill={colors[color]}
          />
        ))}
        {placed.map(
          ({ start, size, color }) =>
            parts.length > 1 && (
              <Rect
                key={color}
                x={percent(start + size)}
                width={2}
                height={HEIGHT}
                fill={colors.card}
              />
            ),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: radius.round, overflow: 'hidden' },
});
