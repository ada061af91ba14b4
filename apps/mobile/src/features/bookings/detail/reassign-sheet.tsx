import { endpoints, type Booking, type Host } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../../api/use-api-query';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { QueryView } from '../../../ui/query-view';
import { SelectionMark } from '../../../ui/selection-mark';
import { Sheet } from '../../../ui/sheet';
import { ListSkeleton } from '../../../ui/skeleton';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { useBookingMutation } from '../mutations';
import { getFirstName } from '../participant-labels';

interface ReassignSheetProps {
  booking: Booking;
  fromHost: Host;
  onClose: () => void;
}

export function ReassignSheet({ booking, fromHost, onClose }: ReassignSheetProps): ReactNode {
  const params = { id: booking.id };
  const query = useApiQuery('slots', endpoints.listReassignCandidates, { params }, { staleTime: 0 });
  const reassign = useBookingMutation(endpoints.reassignBooking);
  const [selectedId, setSelectedId] = useState<string>();
  const toHost = query.data?.items.find(({ id, isFree }) => id === selectedId && isFree);

  function reassignBooking({ id, displayName }: Host): void {
    reassign.mutate(
      { params, body: { fromHostId: fromHost.id, toHostId: id } },
      {
        onSuccess() {
          showToast({ title: `Reassigned to ${displayName}` });
          onClose();
        },
      },
    );
  }

  return (
    <Sheet title={`Who takes over from ${getFirstName(fromHost.displayName)}?`} onClose={onClose}>
      <QueryView query={query} skeleton={<ListSkeleton leading="avatar" rowCounts={[3]} />} isInline>
        {({ items }) => (
          <>
            <Card role="radiogroup">
              {items.map(({ id, displayName, isFree }) => (
                <ListRow
                  key={id}
                  role="radio"
                  aria-checked={id === toHost?.id}
                  disabled={!isFree}
                  isEmphasized
                  leading={<Avatar name={displayName} />}
                  title={displayName}
                  subtitle={isFree ? 'Free at this time' : 'Busy at this time'}
                  trailing={isFree && <SelectionMark isSelected={id === toHost?.id} />}
                  onPress={() => setSelectedId(id)}
                />
              ))}
            </Card>
            <Text size="small" color="textMuted" isCentered>
              {items.some(({ isFree }) => isFree)
                ? 'Both hosts and the participants will get an email.'
                : 'No other teammate is free. Reschedule first, or invite someone to your organization.'}
            </Text>
            <Button
              label={toHost ? `Reassign to ${getFirstName(toHost.displayName)}` : 'Pick a teammate'}
              disabled={!toHost}
              isLoading={reassign.isPending}
              onPress={() => toHost && reassignBooking(toHost)}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
