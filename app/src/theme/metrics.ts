import type { ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  segment: 4,
  control: 8,
  row: 12,
  card: 16,
  bar: 20,
  round: 999,
} as const;

export const shadow = {
  card: '0 2px 4px rgba(0, 0, 0, 0.1)',
  floating: '0 4px 10px rgba(0, 0, 0, 0.16)',
} as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_SIZE = 44;

/** Keeps content at a readable width, centred, on a tablet or in a wide window. */
export const column = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
} as const satisfies ViewStyle;

/** Two things at either end of a line, the second dropping below when they do not fit. */
export const spread = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: space.md,
  rowGap: space.xs,
} as const satisfies ViewStyle;
