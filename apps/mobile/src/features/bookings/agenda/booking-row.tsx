import type { Booking } from '@repo/contracts';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { ColorBar } from '../../../ui/avatar';
import { Badge } from '../../../ui/badge';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { SelectionMark } from '../../../ui/selection-mark';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useCurrentUser, useViewerTimeFormatter } from '../../auth/current-user';
import { describeBooking, findForeignCity, STATUS_BADGES } from '../booking-labels';
import type { SelectionStore } from '../bulk/selection-store';
import { useRowSelection } from '../bulk/use-selection';
import { LOCATION_ICONS } from '../location-action';
import { formatHostNames } from './agenda-bookings';
import { BookingTimes } from './booking-times';

/** A badge that would leave the texts less than this width moves below them. */
const MIN_TEXT_WIDTH = 112;
const SELECT_ACTIONS = [{ name: 'longpress', label: 'Select' }];

interface BookingRowProps {
  booking: Booking;
  selection: SelectionStore;
  showsHosts: boolean;
}

/** "10:30 in New York", when the one invitee's wall time differs from the viewer's. */
function useInviteeTime({ kind, start, participants }: Booking): string | undefined {
  const viewerTimeZone = useCurrentUser().timeZone;
  const timeZone = (kind === 'one_on_one' && participants[0]?.timeZone) || viewerTimeZone;
  const { formatTime } = useTimeFormatter(timeZone);
  const foreignCity = findForeignCity(Date.parse(start), timeZone, viewerTimeZone);
  return foreignCity && `${formatTime(Date.parse(start))} in ${foreignCity}`;
}

export const BookingRow = memo(function BookingRow({ booking, selection, showsHosts }: BookingRowProps): ReactNode {
  const user = useCurrentUser();
  const { formatTime } = useViewerTimeFormatter();
  const { isSelecting, isSelected, toggleSelection } = useRowSelection(selection, booking.id);
  const { primary, secondary } = describeBooking(booking);
  const inviteeTime = useInviteeTime(booking);
  const hostNames = showsHosts ? formatHostNames(booking.hosts, user.id) : '';
  const isCancelled = booking.status === 'cancelled';
  const badge = isCancelled || booking.status === 'rescheduled' ? STATUS_BADGES[booking.status] : undefined;
  // A badge or the selection mark leaves no room for the invitee's time and the icon.
  const isCompact = badge !== undefined || isSelecting;
  const details = inviteeTime && !isCompact ? `${secondary} · ${inviteeTime}` : secondary;
  const labelParts = [primary, formatTime(Date.parse(booking.start)), details, hostNames && `hosted by ${hostNames}`];

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={[...labelParts, badge?.label].filter(Boolean).join(', ')}
      accessibilityActions={isSelecting ? undefined : SELECT_ACTIONS}
      onAccessibilityAction={toggleSelection}
      onPress={isSelecting ? toggleSelection : () => router.push(`/bookings/${booking.id}`)}
      onLongPress={toggleSelection}
      style={styles.row}
    >
      {isSelecting && <SelectionMark isSelected={isSelected} />}
      <BookingTimes booking={booking} />
      <ColorBar color={booking.color} />
      <Row isFlexible isWrapping style={styles.content}>
        <Column style={styles.texts}>
          <Text weight="semibold" color={isCancelled ? 'textMuted' : 'text'} numberOfLines={2}>
            {primary}
          </Text>
          <Text size="small" color="textMuted" numberOfLines={2}>
            {details}
          </Text>
          {hostNames !== '' && (
            <Row gap="xs" style={styles.hosts}>
              <Icon icon={UserRound} size={12} />
              <Text size="caption" weight="medium" color="textMuted" numberOfLines={1} style={styles.hostNames}>
                {hostNames}
              </Text>
            </Row>
          )}
        </Column>
        {badge && <Badge {...badge} />}
      </Row>
      {!isCompact && (
        <Icon icon={booking.kind === 'one_on_one' ? LOCATION_ICONS[booking.location.kind] : Users} size={18} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { columnGap: SPACING.sm, rowGap: SPACING.xs },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
  hosts: { marginTop: 2 },
  hostNames: { flex: 1 },
});
