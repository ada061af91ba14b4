import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { IconButton } from '../../../ui/button';
import { Chip } from '../../../ui/chip';
import { FieldNote } from '../../../ui/field-note';
import { Column, Row } from '../../../ui/layout';
import { Toggle } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { formatHours } from '../schedule-labels';
import { findNextRange, findRangesError, sortRanges, type TimeRange } from '../time-ranges';

/** The width of the screen's padding, the switch, the day's name and the buttons. */
const RESERVED_WIDTH = 250;
const AVERAGE_CHARACTER_WIDTH = 8;

/** Tells whether a chip with each of `labels` fits between the day's name and its buttons. */
function useHasInlineSpace(labels: string[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  return labels.every((label) => RESERVED_WIDTH + label.length * AVERAGE_CHARACTER_WIDTH <= width / fontScale);
}

interface WeekdayRowProps {
  weekday: number;
  ranges: TimeRange[];
  /** The hours that a day gets when it is switched on for the first time. */
  usualRanges: TimeRange[];
  onChange: (ranges: TimeRange[]) => void;
  onEdit: () => void;
  onCopy: () => void;
}

export function WeekdayRow({ weekday, ranges, usualRanges, onChange, onEdit, onCopy }: WeekdayRowProps): ReactNode {
  const formatter = useTimeFormatter();
  const rangeLabels = ranges.map((range) => formatHours(range, formatter));
  const hasInlineSpace = useHasInlineSpace(rangeLabels);
  const [rangesBeforeClosing, setRangesBeforeClosing] = useState<TimeRange[]>();
  const dayName = formatter.formatWeekday(weekday, 'weekday');
  const nextRange = findNextRange(ranges);
  const isOpen = ranges.length > 0;

  function toggleDay(shouldOpen: boolean): void {
    if (!shouldOpen) setRangesBeforeClosing(ranges);
    onChange(shouldOpen ? (rangesBeforeClosing ?? usualRanges) : []);
  }

  const chips = isOpen && (
    <Row gap="sm" isWrapping>
      {rangeLabels.map((label, rangeIndex) => (
        <Chip key={rangeIndex} label={label} aria-label={`${dayName}, ${label}`} onPress={onEdit} />
      ))}
    </Row>
  );

  return (
    <Column gap="xs" style={styles.container}>
      <Row gap="sm" style={styles.mainLine}>
        <Toggle label={dayName} value={isOpen} onChange={toggleDay} />
        <Text weight="semibold" style={styles.dayName}>
          {formatter.formatWeekday(weekday)}
        </Text>
        <Column isFlexible>
          {hasInlineSpace && chips}
          {!isOpen && (
            <Text size="small" color="textMuted">
              Closed
            </Text>
          )}
        </Column>
        {isOpen && (
          <Row style={styles.buttons}>
            <IconButton
              variant="muted"
              icon={Plus}
              label={`Add hours on ${dayName}`}
              disabled={!nextRange}
              onPress={() => nextRange && onChange(sortRanges([...ranges, nextRange]))}
            />
            <IconButton variant="muted" icon={Copy} label={`Copy ${dayName} to other days`} onPress={onCopy} />
          </Row>
        )}
      </Row>
      {!hasInlineSpace && chips}
      <FieldNote error={findRangesError(ranges)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
  mainLine: { minHeight: MIN_TOUCH_SIZE - SPACING.sm },
  dayName: { minWidth: 38 },
  buttons: { marginLeft: -SPACING.lg, marginVertical: -SPACING.xs },
});
