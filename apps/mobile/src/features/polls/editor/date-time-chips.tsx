import { LIMITS } from '@repo/contracts';
import { addDays, getLocalDate } from '@repo/time';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useDeviceServices } from '../../../device/device-services';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/layout';
import { useNow } from '../../../ui/use-now';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { convertToIsoInstant, convertToLocalDateTime, type LocalDateTime } from './local-date-time';

type PickerMode = keyof LocalDateTime;

interface DateTimeChipsProps {
  /** Precedes "date" and "time" in the pickers' titles and the accessible names. */
  label: string;
  /** An ISO instant. */
  value: string;
  onChange: (value: string) => void;
}

/** Edits an instant in the viewer's zone. Each chip opens its own native picker. */
export function DateTimeChips({ label, value, onChange }: DateTimeChipsProps): ReactNode {
  const { DateTimePicker } = useDeviceServices();
  const { timeZone, formatDay, formatTime } = useViewerTimeFormatter();
  const today = getLocalDate(useNow(), timeZone);
  const [pickerMode, setPickerMode] = useState<PickerMode>();
  const localDateTime = convertToLocalDateTime(value, timeZone);
  const dateText = formatDay(Date.parse(value));
  const timeText = formatTime(Date.parse(value));
  const dateLimits = { minimumDate: today, maximumDate: addDays(today, LIMITS.maxHorizonDays - 1) };

  function openPicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  function applyPickedValue(mode: PickerMode, pickedValue: string): void {
    setPickerMode(undefined);
    onChange(convertToIsoInstant({ ...localDateTime, [mode]: pickedValue }, timeZone));
  }

  return (
    <Row gap="sm" isWrapping style={{ flexShrink: 1 }}>
      <Chip label={dateText} aria-label={`${label} date, ${dateText}`} onPress={() => openPicker('date')} />
      <Chip label={timeText} aria-label={`${label} time, ${timeText}`} onPress={() => openPicker('time')} />
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          title={`${label} ${pickerMode}`}
          value={localDateTime[pickerMode]}
          {...(pickerMode === 'date' && dateLimits)}
          onPick={(pickedValue) => applyPickedValue(pickerMode, pickedValue)}
          onDismiss={() => setPickerMode(undefined)}
        />
      )}
    </Row>
  );
}
