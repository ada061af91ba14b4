import { listWeekdays } from '@repo/time';
import { useState, type ReactNode } from 'react';
import { useDeviceServices } from '../../../device/device-services';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { Button } from '../../../ui/button';
import { Card, Section } from '../../../ui/card';
import { Sheet } from '../../../ui/sheet';
import { getUsualRanges, sortRanges, type TimeRange, type WeeklyHours } from '../time-ranges';
import { CopyHoursSheet } from './copy-hours-sheet';
import { TimeRangesEditor } from './time-ranges-editor';
import { WeekdayRow } from './weekday-row';

interface WeeklyHoursSectionProps {
  weekly: WeeklyHours;
  onChange: (weekly: WeeklyHours) => void;
}

export function WeeklyHoursSection({ weekly, onChange }: WeeklyHoursSectionProps): ReactNode {
  const { firstWeekday } = useDeviceServices().getLocale();
  const { formatWeekday } = useTimeFormatter();
  const [editedWeekday, setEditedWeekday] = useState<number>();
  const [copiedWeekday, setCopiedWeekday] = useState<number>();

  function setRanges(weekday: number, ranges: TimeRange[]): void {
    onChange({ ...weekly, [weekday]: ranges });
  }

  /** Sorting waits until here, so that rows do not move while they are edited. */
  function finishEditing(weekday: number): void {
    setEditedWeekday(undefined);
    setRanges(weekday, sortRanges(weekly[weekday] ?? []));
  }

  return (
    <Section title="Weekly hours">
      <Card>
        {listWeekdays(firstWeekday).map((weekday) => (
          <WeekdayRow
            key={weekday}
            weekday={weekday}
            ranges={weekly[weekday] ?? []}
            usualRanges={getUsualRanges(weekly)}
            onChange={(ranges) => setRanges(weekday, ranges)}
            onEdit={() => setEditedWeekday(weekday)}
            onCopy={() => setCopiedWeekday(weekday)}
          />
        ))}
      </Card>
      {editedWeekday !== undefined && (
        <Sheet title={formatWeekday(editedWeekday, 'weekday')} onClose={() => finishEditing(editedWeekday)}>
          <TimeRangesEditor
            ranges={weekly[editedWeekday] ?? []}
            onChange={(ranges) => setRanges(editedWeekday, ranges)}
          />
          <Button label="Done" onPress={() => finishEditing(editedWeekday)} />
        </Sheet>
      )}
      {copiedWeekday !== undefined && (
        <CopyHoursSheet
          sourceWeekday={copiedWeekday}
          weekly={weekly}
          onChange={onChange}
          onClose={() => setCopiedWeekday(undefined)}
        />
      )}
    </Section>
  );
}
