import { LOCATION_KIND_LABELS, type Booking } from '@repo/contracts';
import { getLocalDate, getTimeZoneCity } from '@repo/time';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { useNow } from '../../../ui/use-now';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { LOCATION_ICONS, LocationAction } from '../location-action';

export function TimeAndLocationCard({
  booking: { start, end, location },
  isUpcoming,
}: {
  booking: Booking;
  isUpcoming: boolean;
}): ReactNode {
  const { timeZone, formatDay, formatTimeRange } = useViewerTimeFormatter();
  const currentYear = getLocalDate(useNow(), timeZone).slice(0, 4);
  const dateStyle = getLocalDate(Date.parse(start), timeZone).startsWith(currentYear) ? 'short' : 'dayMonthYear';
  return (
    <Card>
      <ListRow
        isEmphasized
        icon={Clock}
        title={`${formatDay(Date.parse(start), dateStyle)}, ${formatTimeRange(Date.parse(start), Date.parse(end))}`}
        subtitle={`${getTimeZoneCity(timeZone)}, your time`}
      />
      <ListRow
        isEmphasized
        icon={LOCATION_ICONS[location.kind]}
        title={LOCATION_KIND_LABELS[location.kind]}
        subtitle={location.value.replace(/^https:\/\//, '')}
        trailing={isUpcoming && <LocationAction location={location} />}
      />
    </Card>
  );
}
