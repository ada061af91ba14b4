import { listWeekdays, parseTimeOfDay } from '@repo/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceServices } from '../../device/device-services';
import { useTimeFormatter } from '../../device/use-time-formatter';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { WeeklyHours } from './time-ranges';

const TRACK_HEIGHT = 64;

/** One column for each weekday, from the week's earliest start at the top to its latest end at the bottom. */
export function WeekChart({ weekly }: { weekly: WeeklyHours }): ReactNode {
  const { colors } = useTheme();
  const { firstWeekday } = useDeviceServices().getLocale();
  const { formatWeekday } = useTimeFormatter();
  const allRanges = Object.values(weekly).flat();
  const earliestMin = Math.min(...allRanges.map(({ start }) => parseTimeOfDay(start)));
  const latestMin = Math.max(...allRanges.map(({ end }) => parseTimeOfDay(end)));

  function getOffset(timeOfDay: string): number {
    return ((parseTimeOfDay(timeOfDay) - earliestMin) / (latestMin - earliestMin)) * TRACK_HEIGHT;
  }

  return (
    <Row aria-hidden gap="sm">
      {listWeekdays(firstWeekday).map((weekday) => (
        <Column key={weekday} gap="xs" isFlexible>
          <View style={[styles.track, { backgroundColor: colors.fill }]}>
            {weekly[weekday]?.map(({ start, end }) => (
              <View
                key={start}
                style={[
                  styles.range,
                  { top: getOffset(start), bottom: TRACK_HEIGHT - getOffset(end), backgroundColor: colors.accent },
                ]}
              />
            ))}
          </View>
          <Text size="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.2}>
            {formatWeekday(weekday)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { height: TRACK_HEIGHT, borderRadius: 6 },
  range: { position: 'absolute', left: 0, right: 0, borderRadius: 6 },
});
