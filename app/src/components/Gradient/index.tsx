import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColors, type ColorName } from '../../theme';

interface Props {
  kind: 'wash' | 'featured';
}

const STOPS: Record<Props['kind'], [offset: number, color: ColorName][]> = {
  wash: [
    [0, 'washTop'],
    [0.3, 'washMiddle'],
    [1, 'page'],
  ],
  featured: [
    [0, 'featuredFrom'],
    [1, 'featuredTo'],
  ],
};

/** Fills its parent, behind the parent's other children. */
export default memo(function Gradient({ kind }: Props): ReactElement {
  const colors = useColors();
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient
            id={id}
            x1={0}
            y1={0}
            x2={kind === 'wash' ? 0 : 1}
            y2={1}
          >
            {STOPS[kind].map(([offset, color]) => (
              <Stop key={offset} offset={offset} stopColor={colors[color]} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
