import type { ClientSummary, MeetingType } from '@repo/contracts';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/empty-state';
import { PendingModalScreen } from '../../../ui/pending-modal-screen';
import { QueryView } from '../../../ui/query-view';
import { ModalScreen } from '../../../ui/stack-screen';
import { useCurrentUser } from '../../auth/current-user';
import { useClientQuery } from '../../clients/queries';
import { openNewMeetingType } from '../../meeting-types/navigation';
import { useMeetingTypesQuery } from '../../meeting-types/queries';
import { NewBookingForm } from './new-booking-form';

const TITLE = 'New booking';

function isBookable({ active, kind }: MeetingType): boolean {
  return active && kind !== 'poll';
}

function MeetingTypeGate({ client }: { client?: ClientSummary }): ReactNode {
  const viewerId = useCurrentUser().id;
  const query = useMeetingTypesQuery();
  const meetingTypes = query.data?.items.filter(isBookable) ?? [];
  const initialType = meetingTypes.find(({ hosts }) => hosts.some(({ id }) => id === viewerId)) ?? meetingTypes[0];
  if (initialType)
    return <NewBookingForm meetingTypes={meetingTypes} initialMeetingTypeId={initialType.id} initialClient={client} />;
  return (
    <ModalScreen title={TITLE}>
      <QueryView query={query}>
        {({ items }) => (
          <EmptyState
            icon={CalendarPlus}
            title="Nothing to book yet"
            message={
              items.length > 0
                ? 'Your meeting types are turned off or are polls. Turn one on, or create another.'
                : 'A booking needs a meeting type, which sets its length and your free times.'
            }
            action={{ label: 'Create meeting type', onPress: openNewMeetingType }}
          />
        )}
      </QueryView>
    </ModalScreen>
  );
}

function ClientGate({ clientId }: { clientId: string }): ReactNode {
  const query = useClientQuery(clientId);
  return query.data ? <MeetingTypeGate client={query.data} /> : <PendingModalScreen title={TITLE} query={query} />;
}

export function NewBookingScreen({ clientId }: { clientId?: string }): ReactNode {
  return clientId ? <ClientGate clientId={clientId} /> : <MeetingTypeGate />;
}
