import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@repo/design-tokens';
import { useColorScheme } from 'react-native';

export { RADIUS, SPACING } from '@repo/design-tokens';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const MIN_TOUCH_SIZE = 44;
export const MIN_ROW_HEIGHT = 50;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: ThemeColors;
}

const LIGHT_THEME: Theme = { scheme: 'light', colors: LIGHT_COLORS };
const DARK_THEME: Theme = { scheme: 'dark', colors: DARK_COLORS };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
