import type { Booking, Participant } from '@repo/contracts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { hasErrorCode } from '../../../api/request-error';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { Avatar } from '../../../ui/avatar';
import { Badge } from '../../../ui/badge';
import { Icon, type IconComponent } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { openClient } from '../../clients/navigation';
import { useClientQuery } from '../../clients/queries';
import { findForeignCity } from '../booking-labels';
import { formatWeekdayPrefix } from '../participant-labels';
import { ContactButtons } from './contact-buttons';
import { RemoveParticipantButton } from './remove-participant-button';

const AVATAR_SIZE = 40;
/** On a narrower screen the contact buttons also use the space below the avatar. */
const MIN_INDENTED_WIDTH = 390;

const STATUS_BADGES = {
  accepted: null,
  invited: <Badge label="Invited" />,
  declined: <Badge label="Declined" tone="danger" />,
};

interface ParticipantProps {
  booking: Booking;
  participant: Participant;
}

interface ParticipantHeaderProps extends ParticipantProps {
  /** Without it the row is not pressable. */
  action?: { icon: IconComponent; hint: string; onPress: () => void };
}

function ParticipantHeader({ booking, participant, action }: ParticipantHeaderProps): ReactNode {
  const viewer = useViewerTimeFormatter();
  const local = useTimeFormatter(participant.timeZone);
  const start = Date.parse(booking.start);
  const city = findForeignCity(start, participant.timeZone, viewer.timeZone);
  const timeRange = formatWeekdayPrefix(start, local, viewer) + local.formatTimeRange(start, Date.parse(booking.end));
  const subtitle = city ? `${timeRange} in ${city}` : (participant.email ?? 'No email address');
  return (
    <ListRow
      isEmphasized
      leading={<Avatar name={participant.name} size={AVATAR_SIZE} />}
      title={participant.name}
      subtitle={subtitle}
      trailing={
        <Row gap="xs">
          {STATUS_BADGES[participant.status]}
          {action && <Icon icon={action.icon} size={18} />}
        </Row>
      }
      aria-label={`${participant.name}, ${subtitle}, ${participant.status}`}
      accessibilityHint={action?.hint}
      onPress={action?.onPress}
    />
  );
}

export function CollapsedParticipantRow({
  onExpand,
  ...props
}: ParticipantProps & { onExpand: () => void }): ReactNode {
  return (
    <ParticipantHeader {...props} action={{ icon: ChevronDown, hint: 'Shows contact options', onPress: onExpand }} />
  );
}

export function ExpandedParticipantRow({ canRemove, ...props }: ParticipantProps & { canRemove: boolean }): ReactNode {
  const { booking, participant } = props;
  const isIndented = useWindowDimensions().width >= MIN_INDENTED_WIDTH;
  // A deleted client, or one that belongs to a co-host, answers not_found.
  const isClientVisible = !hasErrorCode(useClientQuery(participant.clientId).error, 'not_found');
  const clientAction = {
    icon: ChevronRight,
    hint: 'Opens the client',
    onPress: () => openClient({ id: participant.clientId }),
  };
  return (
    <Column>
      <ParticipantHeader {...props} action={isClientVisible ? clientAction : undefined} />
      <Column gap="sm" style={[styles.details, isIndented && styles.indented]}>
        {participant.note !== '' && (
          <Text size="small" selectable>
            “{participant.note}”
          </Text>
        )}
        <Row gap="sm" isWrapping>
          <ContactButtons participant={participant} canEditClient={isClientVisible} />
        </Row>
        {canRemove && <RemoveParticipantButton bookingId={booking.id} participant={participant} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingBottom: SPACING.md },
  indented: { paddingLeft: SPACING.lg + AVATAR_SIZE + SPACING.md },
});
