import { Appearance, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { BROWSER_TEXT_SCALE } from './browserTextScale';
import { dark, light, type Palette } from './palettes';

export * from './metrics';
export { TONES, type ColorName, type Palette, type Tone } from './palettes';
export * from './typography';

/**
 * Not `useColorScheme`: in a browser it reads the media query at every render, and Chromium sends
 * no event for a change that has already been read.
 */
const useAppearance = create<{ isDark: boolean }>(set => {
  Appearance.addChangeListener(({ colorScheme }) =>
    set({ isDark: colorScheme === 'dark' }),
  );
  return { isDark: Appearance.getColorScheme() === 'dark' };
});

export function useIsDark(): boolean {
  return useAppearance(state => state.isDark);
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
