import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  typography,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Marks a heading for screen readers: 1 for the screen's title, 2 for a section's. */
  level?: 1 | 2;
}

const MAX_ENLARGEMENT = 2;

/** All text goes through here, which gives it the typeface and a colour of the palette. */
export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  level,
  style,
  ...rest
}: Props): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_ENLARGEMENT}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
