import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { TOUCH_SIZE, radius, useColors } from '../../theme';
import IconButton from '../IconButton';
import type { Layout } from './geometry';

interface Props {
  layout: Layout<unknown>;
  plotHeight: number;
  /** How much of the graph shows at once, and how far it is scrolled. */
  visibleWidth: number;
  scrolled: Animated.Value;
  /** With the buttons. */
  width: number;
  onPage: (direction: -1 | 1) => void;
}

const HEIGHT = 40;

/** The whole of a graph that scrolls, in small, with a frame around the part that shows. */
export default function Overview({
  layout,
  plotHeight,
  visibleWidth,
  scrolled,
  width,
  onPage,
}: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const stripWidth = width - 2 * TOUCH_SIZE;
  const scale = stripWidth / layout.width;
  const farthest = layout.width - visibleWidth;
  const translateX = scrolled.interpolate({
    inputRange: [0, farthest],
    outputRange: [0, farthest * scale],
    extrapolate: 'clamp',
  });
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('analysis.graph.earlier')}
        onPress={() => onPage(-1)}
      />
      <View
        aria-hidden
        style={[styles.strip, { backgroundColor: colors.quiet }]}
      >
        <Animated.View
          style={[
            styles.window,
            {
              width: visibleWidth * scale,
              backgroundColor: colors.card,
              borderColor: colors.outline,
              transform: [{ translateX }],
            },
          ]}
        />
        <View>
          <Svg width={stripWidth} height={HEIGHT}>
            <Polyline
              points={layout.points
                .map(({ x, y }) => `${x * scale},${(y * HEIGHT) / plotHeight}`)
                .join(' ')}
              fill="none"
              stroke={colors.plot}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </View>
      <IconButton
        icon={ChevronRight}
        label={t('analysis.graph.later')}
        onPress={() => onPage(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  strip: { borderRadius: radius.segment },
  window: {
    position: 'absolute',
    height: HEIGHT,
    borderWidth: 1,
    borderRadius: radius.segment,
  },
});
