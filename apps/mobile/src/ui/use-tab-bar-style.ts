import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from './theme';

const TAB_BAR_HEIGHT = 56;

/** A screen's `tabBarStyle` replaces the navigator's, so a screen that hides the tab bar restores it with this. */
export function useTabBarStyle(): ViewStyle {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return useMemo(() => ({ height: TAB_BAR_HEIGHT + bottom, backgroundColor: colors.surface }), [bottom, colors]);
}
