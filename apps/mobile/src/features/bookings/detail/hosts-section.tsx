import type { Booking, Host } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import { Avatar } from '../../../ui/avatar';
import { TextButton } from '../../../ui/button';
import { Card, Section } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { useCurrentUser } from '../../auth/current-user';
import { ReassignSheet } from './reassign-sheet';

/** Renders nothing when the viewer is the only host and cannot reassign. */
export function HostsSection({ booking, canReassign }: { booking: Booking; canReassign: boolean }): ReactNode {
  const viewerId = useCurrentUser().id;
  const [fromHost, setFromHost] = useState<Host>();
  if (!canReassign && booking.hosts.every(({ id }) => id === viewerId)) return null;
  return (
    <Section title={booking.hosts.length > 1 ? 'Hosts' : 'Host'}>
      <Card>
        {booking.hosts.map((host) => (
          <ListRow
            key={host.id}
            leading={<Avatar name={host.displayName} size={32} />}
            title={host.id === viewerId ? `${host.displayName} (you)` : host.displayName}
            trailing={
              canReassign && (
                <TextButton
                  size="small"
                  label="Reassign"
                  aria-label={`Reassign from ${host.displayName}`}
                  onPress={() => runIfOnline(() => setFromHost(host))}
                  style={{ marginVertical: -6 }}
                />
              )
            }
          />
        ))}
      </Card>
      {fromHost && <ReassignSheet booking={booking} fromHost={fromHost} onClose={() => setFromHost(undefined)} />}
    </Section>
  );
}
