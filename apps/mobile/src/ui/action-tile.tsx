import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ActionTileProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: IconComponent;
  color?: 'accent' | 'danger';
}

/** An icon above a label. Tiles in a `Row` share its width. */
export function ActionTile({ label, icon, color = 'accent', ...props }: ActionTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.tile, { backgroundColor: colors.surface }]} {...props}>
      <Icon icon={icon} size={22} color={color} />
      <Text size="caption" weight="semibold" color={color} isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
  },
});
