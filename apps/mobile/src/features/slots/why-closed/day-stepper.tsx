import { addDays } from '@repo/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useDeviceServices } from '../../../device/device-services';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { IconButton, TextButton } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { SPACING } from '../../../ui/theme';

interface DayStepperProps {
  date: string;
  minDate: string;
  onChange: (date: string) => void;
}

export function DayStepper({ date, minDate, onChange }: DayStepperProps): ReactNode {
  const { DateTimePicker } = useDeviceServices();
  const { formatDate } = useTimeFormatter();
  const [isPicking, setIsPicking] = useState(false);

  function applyDate(pickedDate: string): void {
    setIsPicking(false);
    onChange(pickedDate);
  }

  return (
    <Row style={{ padding: SPACING.xs }}>
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        disabled={date <= minDate}
        onPress={() => onChange(addDays(date, -1))}
      />
      <TextButton
        label={formatDate(date)}
        aria-label={`Day, ${formatDate(date, 'long')}`}
        hitSlop={0}
        onPress={() => setIsPicking(true)}
        style={{ flex: 1, alignItems: 'center' }}
      />
      <IconButton icon={ChevronRight} label="Next day" onPress={() => onChange(addDays(date, 1))} />
      {isPicking && (
        <DateTimePicker
          mode="date"
          title="Day"
          value={date}
          minimumDate={minDate}
          onPick={applyDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}
