import type { NativeStackNavigationOptions } from 'expo-router';
import { FONT_FAMILIES, useTheme } from '../ui/theme';

export function useHeaderOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    title: '',
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerBackButtonDisplayMode: 'minimal',
    headerTintColor: colors.accent,
    headerTitleStyle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, color: colors.text },
  };
}
