import { isAdminRole, type Host } from '@repo/contracts';
import type { ReactNode } from 'react';
import { Avatar } from '../../../ui/avatar';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { QueryView } from '../../../ui/query-view';
import { SelectionMark } from '../../../ui/selection-mark';
import { Sheet } from '../../../ui/sheet';
import { useCurrentUser } from '../../auth/current-user';
import { useOrganizationQuery } from '../../organizations/queries';
import { FieldNote } from '../../../ui/field-note';

interface HostPickerSheetProps {
  hostIds: string[];
  savedHosts: Host[];
  onChange: (hostIds: string[]) => void;
  onClose: () => void;
}

/** An admin chooses among all members. Anyone else chooses among themselves and `savedHosts`. */
export function HostPickerSheet({ hostIds, savedHosts, onChange, onClose }: HostPickerSheetProps): ReactNode {
  const user = useCurrentUser();
  const query = useOrganizationQuery();
  const isAdmin = isAdminRole(user.organization?.role);

  function isSelectable({ id }: Host): boolean {
    return isAdmin || id === user.id || savedHosts.some((host) => host.id === id);
  }

  function toggleHost(id: string): void {
    onChange(hostIds.includes(id) ? hostIds.filter((hostId) => hostId !== id) : [...hostIds, id]);
  }

  return (
    <Sheet title="Hosts" onClose={onClose}>
      <QueryView query={query} isInline>
        {({ members }) => (
          <Card>
            {members.filter(isSelectable).map(({ id, displayName, email }) => (
              <ListRow
                key={id}
                role="checkbox"
                aria-checked={hostIds.includes(id)}
                leading={<Avatar name={displayName} />}
                title={id === user.id ? `${displayName} (you)` : displayName}
                subtitle={email}
                trailing={<SelectionMark isSelected={hostIds.includes(id)} />}
                onPress={() => toggleHost(id)}
              />
            ))}
          </Card>
        )}
      </QueryView>
      {!isAdmin && <FieldNote hint="Only an admin can add teammates as hosts." />}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
