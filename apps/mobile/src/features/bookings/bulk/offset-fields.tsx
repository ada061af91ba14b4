import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/segmented-control';
import { TextField } from '../../../ui/text-field';
import type { OffsetInput } from './offset-input';

const DIRECTION_OPTIONS = [
  { value: 'earlier', label: 'Earlier' },
  { value: 'later', label: 'Later' },
] as const;

const UNIT_OPTIONS = [
  { value: 'minutes', label: 'Minutes' },
  { value: 'hours', label: 'Hours' },
  { value: 'days', label: 'Days' },
] as const;

const PRESETS = [
  { label: '30 min', amountText: '30', unit: 'minutes' },
  { label: '1 hour', amountText: '1', unit: 'hours' },
  { label: '1 day', amountText: '1', unit: 'days' },
  { label: '1 week', amountText: '7', unit: 'days' },
] as const;

interface OffsetFieldsProps {
  value: OffsetInput;
  error: string | undefined;
  onChange: (value: OffsetInput) => void;
}

export function OffsetFields({ value, error, onChange }: OffsetFieldsProps): ReactNode {
  const [isCustom, setIsCustom] = useState(false);

  function selectPreset({ amountText, unit }: (typeof PRESETS)[number]): void {
    setIsCustom(false);
    onChange({ ...value, amountText, unit });
  }

  return (
    <Column gap="md">
      <SegmentedControl
        options={DIRECTION_OPTIONS}
        value={value.direction}
        onChange={(direction) => onChange({ ...value, direction })}
      />
      <Row gap="xs" isWrapping>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={!isCustom && preset.amountText === value.amountText && preset.unit === value.unit}
            onPress={() => selectPreset(preset)}
            style={styles.chip}
          />
        ))}
        <Chip label="Other" isSelected={isCustom} onPress={() => setIsCustom(true)} style={styles.chip} />
      </Row>
      {isCustom && (
        <>
          <TextField
            label="Move by"
            inputMode="numeric"
            maxLength={6}
            selectTextOnFocus
            value={value.amountText}
            error={error}
            onChangeText={(amountText) => onChange({ ...value, amountText })}
          />
          <SegmentedControl
            options={UNIT_OPTIONS}
            value={value.unit}
            onChange={(unit) => onChange({ ...value, unit })}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Narrow enough for one line on a 320-point screen.
  chip: { flexGrow: 1, paddingHorizontal: 4 },
});
