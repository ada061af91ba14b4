import { LOCATION_KIND_LABELS, type Booking } from '@repo/contracts';
import { getTimeZoneCity } from '@repo/time';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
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
  return (
    <Card>
      <ListRow
        isEmphasized
        icon={Clock}
        title={`${formatDay(Date.parse(start))}, ${formatTimeRange(Date.parse(start), Date.parse(end))}`}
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
