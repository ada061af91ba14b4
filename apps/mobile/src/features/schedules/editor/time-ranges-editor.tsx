import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../../../device/device-services';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { FieldNote } from '../../../ui/field-note';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { formatHours } from '../schedule-labels';
import { findNextRange, findRangesError, setRangeTime, type TimeRange } from '../time-ranges';

const BOUND_LABELS = { start: 'Start', end: 'End' };

interface TimeChipProps {
  range: TimeRange;
  bound: keyof TimeRange;
  onChange: (range: TimeRange) => void;
}

function TimeChip({ range, bound, onChange }: TimeChipProps): ReactNode {
  const { DateTimePicker } = useDeviceServices();
  const time = useTimeFormatter().formatTimeOfDay(range[bound]);
  const [isPicking, setIsPicking] = useState(false);

  function applyTime(pickedTime: string): void {
    setIsPicking(false);
    onChange(setRangeTime(range, bound, pickedTime));
  }

  return (
    <>
      <Chip
        label={time}
        aria-label={`${BOUND_LABELS[bound]}, ${time}`}
        isSelected={isPicking}
        onPress={() => setIsPicking(true)}
        style={styles.time}
      />
      {isPicking && (
        <DateTimePicker
          mode="time"
          title={BOUND_LABELS[bound]}
          value={range[bound] === '24:00' ? '00:00' : range[bound]}
          onPick={applyTime}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

interface TimeRangesEditorProps {
  ranges: TimeRange[];
  onChange: (ranges: TimeRange[]) => void;
}

/** Edits the hours of one day. */
export function TimeRangesEditor({ ranges, onChange }: TimeRangesEditorProps): ReactNode {
  const formatter = useTimeFormatter();
  const nextRange = findNextRange(ranges);

  function replaceRange(rangeIndex: number, changedRange: TimeRange): void {
    onChange(ranges.map((range, index) => (index === rangeIndex ? changedRange : range)));
  }

  return (
    <>
      <Card>
        {ranges.map((range, rangeIndex) => (
          <Row key={rangeIndex} gap="sm" style={styles.row}>
            <TimeChip range={range} bound="start" onChange={(changedRange) => replaceRange(rangeIndex, changedRange)} />
            <Text color="textMuted">to</Text>
            <TimeChip range={range} bound="end" onChange={(changedRange) => replaceRange(rangeIndex, changedRange)} />
            <IconButton
              variant="muted"
              icon={Trash}
              label={`Remove ${formatHours(range, formatter)}`}
              onPress={() => onChange(ranges.filter((_, index) => index !== rangeIndex))}
            />
          </Row>
        ))}
        {nextRange && (
          <ListRow icon={Plus} color="accent" title="Add hours" onPress={() => onChange([...ranges, nextRange])} />
        )}
      </Card>
      <FieldNote error={findRangesError(ranges)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
  time: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
