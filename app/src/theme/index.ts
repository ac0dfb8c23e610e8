import { useColorScheme, useWindowDimensions } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browserTextScale';
import { dark, light, type Palette } from './palettes';

export * from './metrics';
export { TONES, type ColorName, type Palette, type Tone } from './palettes';
export * from './typography';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

/** The palette that the system's appearance asks for. */
export function useColors(): Palette {
  return useIsDark() ? dark : light;
}

/** How much the user has enlarged text: 1 by default, 2 at 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;
}

const CRAMPED_WIDTH = 270;

/** True when text is so large for the window that things side by side should stack. */
export function useCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < CRAMPED_WIDTH;
}
