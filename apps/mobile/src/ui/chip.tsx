import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../device/device-services';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress, style, ...props }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { triggerHaptic } = useDeviceServices();

  function handlePress(): void {
    triggerHaptic('selection');
    onPress();
  }

  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={SPACING.xs}
      onPress={handlePress}
      style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.fill }, style]}
      {...props}
    >
      <Text size="small" weight={isSelected ? 'semibold' : 'medium'} color={isSelected ? 'onAccent' : 'text'} isTabular>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE - SPACING.sm,
    minHeight: 36,
    paddingHorizontal: 10,
    borderRadius: RADIUS.chip,
  },
});
