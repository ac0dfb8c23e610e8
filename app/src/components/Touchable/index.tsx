import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_SIZE } from '../../theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button by default, large enough for a thumb, dimmed while pressed. */
export default function Touchable({
  role = 'button',
  style,
  ...rest
}: Props): ReactElement {
  // In a browser, Pressable lets the space bar work buttons only.
  const onKeyDown = (event: GestureResponderEvent & { key: string }): void => {
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    rest.onPress?.(event);
  };
  return (
    <Pressable
      role={role}
      {...Platform.select({ web: { onKeyDown } })}
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.7 },
});
