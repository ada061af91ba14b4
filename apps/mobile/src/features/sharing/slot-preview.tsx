import type { MeetingType, ShareSelection } from '@repo/contracts';
import { formatCount, groupByLocalDate, type TimeFormatter } from '@repo/time';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeFormatter } from '../../device/use-time-formatter';
import { TextButton } from '../../ui/button';
import { SectionHeader } from '../../ui/card';
import { GroupedList } from '../../ui/grouped-list';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { EmptyPreview } from './empty-preview';
import { isShareable, type SharePreviewQuery } from './queries';

function DaySlots({
  date,
  starts,
  formatter,
}: {
  date: string;
  starts: number[];
  formatter: TimeFormatter;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Column role="group" aria-label={formatter.formatDate(date, 'long')} gap="sm" style={styles.day}>
      <Text role="heading" size="small" weight="semibold">
        {formatter.formatDate(date)}
      </Text>
      <Row isWrapping style={styles.slots}>
        {starts.map((start, slotIndex) => (
          // An index key lets a recycled row reuse its views.
          <View key={slotIndex} style={[styles.slot, { backgroundColor: colors.fill }]}>
            <Text size="small" weight="medium" isTabular>
              {formatter.formatTime(start)}
            </Text>
          </View>
        ))}
      </Row>
    </Column>
  );
}

interface SlotPreviewProps {
  meetingType: MeetingType;
  selection: ShareSelection;
  query: SharePreviewQuery;
}

/** The shared slots by day. `children` scroll with the list, above it. */
export function SlotPreview({
  meetingType,
  selection,
  query,
  children,
}: PropsWithChildren<SlotPreviewProps>): ReactNode {
  const { id: meetingTypeId, poll } = meetingType;
  const { rangeStart, timeZone } = selection;
  const formatter = useTimeFormatter(timeZone);
  const slots = isShareable(meetingType) ? query.data?.slots : undefined;
  const starts = slots?.map(({ start }) => Date.parse(start)) ?? [];

  const explanationLink = rangeStart && (
    <TextButton
      label="Why is a time missing?"
      size="small"
      onPress={() => router.push({ pathname: '/why-closed', params: { meetingTypeId, date: rangeStart } })}
    />
  );

  return (
    <GroupedList
      groups={[{ key: 'days', items: [...groupByLocalDate(starts, (start) => start, timeZone)] }]}
      getItemKey={([date]) => date}
      renderItem={([date, dayStarts]) => <DaySlots date={date} starts={dayStarts} formatter={formatter} />}
      onRefresh={isShareable(meetingType) ? query.refetch : undefined}
      header={
        <Column style={styles.header}>
          {children}
          {slots && (
            <SectionHeader
              title={poll ? `${formatCount(slots.length, 'time')} to vote on` : formatCount(slots.length, 'free slot')}
              trailing={poll ? undefined : explanationLink}
            />
          )}
        </Column>
      }
      emptyState={<EmptyPreview meetingType={meetingType} query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 20, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  day: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  slots: { gap: 6 },
  slot: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: RADIUS.chip },
});
