import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../device/device-services';
import { Text } from './text';
import { SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { triggerHaptic } = useDeviceServices();

  function selectOption(option: Option<Value>): void {
    triggerHaptic('selection');
    onChange(option.value);
  }

  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.fill }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled && !isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => selectOption(option)}
            style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}
          >
            <Text
              size="small"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'textMuted'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: 12 },
  segment: { flex: 1, justifyContent: 'center', minHeight: 34, paddingHorizontal: SPACING.xs, borderRadius: 9 },
});
