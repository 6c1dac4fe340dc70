import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from './colors';

/** Colour values for props that take no class name: SVG, icons and animated styles. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
