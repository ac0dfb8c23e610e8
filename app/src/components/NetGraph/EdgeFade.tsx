import { useId, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors } from '../../theme';

interface Props {
  side: 'left' | 'right';
  width: number;
  scrolled: Animated.Value;
  /** The scroll offset at which this side has nothing more to show. */
  restsAt: number;
}

/** Shows that the graph goes on, and keeps a cut-off "25 Sep" from reading as "5 Sep". */
export default function EdgeFade({
  side,
  width,
  scrolled,
  restsAt,
}: Props): ReactElement {
  const { card } = useColors();
  const id = useId().replace(/\W/g, '');
  const opacity = scrolled.interpolate({
    inputRange: [restsAt - width, restsAt, restsAt + width],
    outputRange: [1, 0, 1],
    extrapolate: 'clamp',
  });
  const left = side === 'left';
  return (
    <Animated.View
      aria-hidden
      style={[styles.fade, { [side]: 0, width, opacity }]}
    >
      <Svg width={width} height="100%">
        <Defs>
          <LinearGradient
            id={id}
            x1={left ? 0 : 1}
            x2={left ? 1 : 0}
            y1={0}
            y2={0}
          >
            <Stop offset={0.15} stopColor={card} />
            <Stop offset={1} stopColor={card} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height="100%" fill={`url(#${id})`} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
});
