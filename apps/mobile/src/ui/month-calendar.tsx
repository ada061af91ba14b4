import { addMonths, buildMonthGrid, listWeekdays } from '@repo/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../device/device-services';
import { useTimeFormatter } from '../device/use-time-formatter';
import { IconButton } from './button';
import { Row } from './layout';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

const DAY_APPEARANCES = {
  disabled: { background: 'surface', foreground: 'textMuted', weight: 'regular' },
  plain: { background: 'surface', foreground: 'text', weight: 'medium' },
  highlighted: { background: 'accentSoft', foreground: 'accent', weight: 'semibold' },
  selected: { background: 'accent', foreground: 'onAccent', weight: 'semibold' },
} as const;

export type DayState = keyof typeof DAY_APPEARANCES;

interface MonthCalendarProps {
  month: string;
  onChangeMonth: (month: string) => void;
  minMonth?: string;
  maxMonth?: string;
  getDayState: (date: string) => DayState;
  onSelectDate: (date: string) => void;
}

function DayCell({
  date,
  state,
  onSelectDate,
}: {
  date: string;
  state: DayState;
  onSelectDate: (date: string) => void;
}): ReactNode {
  const { colors } = useTheme();
  const { triggerHaptic } = useDeviceServices();
  const { formatDate } = useTimeFormatter();
  const { background, foreground, weight } = DAY_APPEARANCES[state];

  function selectDate(): void {
    triggerHaptic('selection');
    onSelectDate(date);
  }

  return (
    <Touchable
      aria-label={formatDate(date, 'long')}
      aria-selected={state === 'selected'}
      disabled={state === 'disabled'}
      onPress={selectDate}
      style={[styles.cell, styles.day, { backgroundColor: colors[background] }]}
    >
      <Text color={foreground} weight={weight} isTabular maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </Text>
    </Touchable>
  );
}

export function MonthCalendar({
  month,
  onChangeMonth,
  minMonth,
  maxMonth,
  getDayState,
  onSelectDate,
}: MonthCalendarProps): ReactNode {
  const { colors } = useTheme();
  const { firstWeekday } = useDeviceServices().getLocale();
  const { formatDate, formatWeekday } = useTimeFormatter();
  return (
    <View style={[styles.calendar, { backgroundColor: colors.surface }]}>
      <Row>
        <Text role="heading" weight="semibold" style={styles.title}>
          {formatDate(`${month}-01`, 'monthYear')}
        </Text>
        <IconButton
          variant="muted"
          icon={ChevronLeft}
          label="Previous month"
          disabled={minMonth !== undefined && month <= minMonth}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <IconButton
          variant="muted"
          icon={ChevronRight}
          label="Next month"
          disabled={maxMonth !== undefined && month >= maxMonth}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </Row>
      <Row gap="xs" aria-hidden>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            size="caption"
            weight="semibold"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.cell}
          >
            {formatWeekday(weekday)}
          </Text>
        ))}
      </Row>
      {buildMonthGrid(month, firstWeekday).map((week, weekIndex) => (
        <Row key={weekIndex} gap="xs">
          {week.map((date, dayIndex) =>
            date ? (
              <DayCell key={date} date={date} state={getDayState(date)} onSelectDate={onSelectDate} />
            ) : (
              <View key={dayIndex} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: SPACING.xs, padding: SPACING.md, paddingTop: SPACING.xs, borderRadius: RADIUS.card },
  title: { flex: 1, paddingLeft: SPACING.xs },
  cell: { flex: 1 },
  day: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});
