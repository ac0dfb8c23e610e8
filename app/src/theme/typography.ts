import { Platform } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browserTextScale';

const fonts = {
  regular: 'Metropolis-Regular',
  medium: 'Metropolis-Medium',
  semiBold: 'Metropolis-SemiBold',
  bold: 'Metropolis-Bold',
} as const;

/** Metropolis has no → or ≈. A phone takes them from its own typeface; a browser must be told to. */
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

interface Face {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function face(fontFamily: string, size: number, line: number): Face {
  return {
    fontFamily: fontFamily + FALLBACK,
    fontSize: size * BROWSER_TEXT_SCALE,
    lineHeight: line * BROWSER_TEXT_SCALE,
  };
}

export const typography = {
  figure: face(fonts.bold, 36, 42),
  heading: face(fonts.bold, 24, 32),
  subheading: face(fonts.bold, 20, 28),
  title: face(fonts.bold, 18, 24),
  rowTitle: face(fonts.semiBold, 16, 22),
  button: face(fonts.bold, 16, 22),
  reading: face(fonts.regular, 16, 24),
  label: face(fonts.medium, 15, 20),
  body: face(fonts.regular, 14, 20),
  bodyStrong: face(fonts.semiBold, 14, 20),
  caption: face(fonts.regular, 12, 16),
  captionStrong: face(fonts.semiBold, 12, 16),
};

export type TextVariant = keyof typeof typography;
