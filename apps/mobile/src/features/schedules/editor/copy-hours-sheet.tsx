import { formatCount, listWeekdays } from '@repo/time';
import { useState, type ReactNode } from 'react';
import { useDeviceServices } from '../../../device/device-services';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { SelectionMark } from '../../../ui/selection-mark';
import { Sheet } from '../../../ui/sheet';
import { describeDayHours } from '../schedule-labels';
import type { WeeklyHours } from '../time-ranges';

interface CopyHoursSheetProps {
  sourceWeekday: number;
  weekly: WeeklyHours;
  onChange: (weekly: WeeklyHours) => void;
  onClose: () => void;
}

export function CopyHoursSheet({ sourceWeekday, weekly, onChange, onClose }: CopyHoursSheetProps): ReactNode {
  const { firstWeekday } = useDeviceServices().getLocale();
  const formatter = useTimeFormatter();
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const otherWeekdays = listWeekdays(firstWeekday).filter((weekday) => weekday !== sourceWeekday);

  function toggleWeekday(weekday: number): void {
    setTargetWeekdays(
      targetWeekdays.includes(weekday)
        ? targetWeekdays.filter((other) => other !== weekday)
        : [...targetWeekdays, weekday],
    );
  }

  function copyHours(): void {
    const ranges = weekly[sourceWeekday] ?? [];
    onClose();
    onChange({ ...weekly, ...Object.fromEntries(targetWeekdays.map((weekday) => [weekday, ranges])) });
  }

  return (
    <Sheet title={`Copy ${formatter.formatWeekday(sourceWeekday, 'weekday')}’s hours to`} onClose={onClose}>
      <Card>
        {otherWeekdays.map((weekday) => (
          <ListRow
            key={weekday}
            role="checkbox"
            aria-checked={targetWeekdays.includes(weekday)}
            leading={<SelectionMark isSelected={targetWeekdays.includes(weekday)} />}
            title={formatter.formatWeekday(weekday, 'weekday')}
            {...describeDayHours(weekly[weekday] ?? [], formatter)}
            trailing={null}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Card>
      <Button
        label={targetWeekdays.length === 0 ? 'Copy' : `Copy to ${formatCount(targetWeekdays.length, 'day')}`}
        disabled={targetWeekdays.length === 0}
        onPress={copyHours}
      />
    </Sheet>
  );
}
