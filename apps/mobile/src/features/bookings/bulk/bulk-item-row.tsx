import type { TimeFormatter } from '@repo/time';
import type { ReactNode } from 'react';
import { ColorBar } from '../../../ui/avatar';
import { ListRow } from '../../../ui/list-row';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { describeBooking } from '../booking-labels';
import type { BulkItem } from './bulk-outcome';

/** "Tue 9 Mar, 10:00 → 11:00". The new date is named only when it differs. */
function formatTimeChange(
  { booking, newStart }: BulkItem,
  { formatDay, formatTime, formatDateTime }: TimeFormatter,
): string {
  const start = Date.parse(booking.start);
  if (!newStart) return formatDateTime(start);
  const movedStart = Date.parse(newStart);
  const formatMovedStart = formatDay(movedStart) === formatDay(start) ? formatTime : formatDateTime;
  return `${formatDateTime(start)} → ${formatMovedStart(movedStart)}`;
}

export function BulkItemRow({ item, onPress }: { item: BulkItem; onPress?: () => void }): ReactNode {
  const formatter = useViewerTimeFormatter();
  return (
    <ListRow
      isEmphasized
      leading={<ColorBar color={item.booking.color} />}
      title={describeBooking(item.booking).primary}
      subtitle={formatTimeChange(item, formatter)}
      error={item.failureReason}
      onPress={onPress}
    />
  );
}
