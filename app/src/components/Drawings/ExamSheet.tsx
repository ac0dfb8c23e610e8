import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme';

interface Props {
  height: number;
}

const WIDTH = 240;
const HEIGHT = 170;
/** The bubble that is filled in on each line of the answer sheet. */
const ANSWERS = [1, 3, 0, 2, 1];
const BUBBLES = [0, 1, 2, 3];
const SPARKLE = 'M0-9C1-3 3-1 9 0C3 1 1 3 0 9C-1 3-3 1-9 0C-3-1-1-3 0-9Z';

/** An optical answer sheet, with a rising graph in front of it. */
export default function ExamSheet({ height }: Props): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width={(height * WIDTH) / HEIGHT}
        height={height}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      >
        <Circle cx={120} cy={85} r={80} fill={colors.featuredTo} />
        <G transform="rotate(-6 98 84)">
          <Rect
            x={48}
            y={16}
            width={100}
            height={134}
            rx={10}
            fill={colors.card}
            stroke={colors.plot}
            strokeWidth={3}
          />
          <Rect
            x={62}
            y={30}
            width={46}
            height={7}
            rx={3.5}
            fill={colors.accent}
          />
          {ANSWERS.flatMap((answer, line) =>
            BUBBLES.map(bubble => (
              <Circle
                key={`${line}-${bubble}`}
                cx={69 + bubble * 19}
                cy={55 + line * 19}
                r={5.5}
                fill={bubble === answer ? colors.plot : 'none'}
                stroke={bubble === answer ? colors.plot : colors.outline}
                strokeWidth={1.5}
              />
            )),
          )}
        </G>
        <Rect x={128} y={82} width={88} height={68} rx={12} fill={colors.ink} />
        <Path
          d="M143 134L162 117L178 124L201 99"
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={201} cy={99} r={6} fill={colors.accent} />
        <Circle cx={176} cy={46} r={17} fill={colors.goodFill} />
        <Path
          d="M168 46L174 52L184 41"
          fill="none"
          stroke={colors.onFill}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={SPARKLE} transform="translate(24 52)" fill={colors.offline} />
        <Path
          d={SPARKLE}
          transform="translate(216 56) scale(0.7)"
          fill={colors.offline}
        />
        <Path
          d={SPARKLE}
          transform="translate(32 128) scale(0.6)"
          fill={colors.offline}
        />
      </Svg>
    </View>
  );
}
