import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useEased } from '../../hooks/useEased';
import { radius, useColors } from '../../theme';

interface Props {
  on: boolean;
}

const TRAVEL = 22;

/** The switch's picture. `<SettingsRow checked>` makes the whole row the control. */
export default function Toggle({ on }: Props): ReactElement {
  const colors = useColors();
  const translateX = useEased(on ? TRAVEL : 0);
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: on ? colors.accent : colors.hairline,
          borderColor: colors.outline,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: on ? colors.onAccent : colors.outline,
            transform: [{ translateX }],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    height: 28,
    padding: 2,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
});
