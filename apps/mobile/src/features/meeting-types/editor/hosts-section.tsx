import type { HostMode } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Card, Section } from '../../../ui/card';
import { FormSelectRow } from '../../../ui/form-fields';
import { ListRow } from '../../../ui/list-row';
import { ScopeSection } from '../../../ui/scope-section';
import type { Option } from '../../../ui/segmented-control';
import { useCurrentUser } from '../../auth/current-user';
import { useOrganizationQuery } from '../../organizations/queries';
import { formatHosts, HOST_MODE_LABELS } from '../meeting-type-labels';
import { HostPickerSheet } from './host-picker-sheet';
import type { EditorSectionProps } from './meeting-type-form';

const HOST_MODE_OPTIONS: Option<HostMode>[] = [
  { value: 'collective', label: HOST_MODE_LABELS.collective, description: 'All hosts attend, so all must be free' },
  { value: 'round_robin', label: HOST_MODE_LABELS.round_robin, description: 'One free host attends, taking turns' },
];

function HostsRow({ control, meetingType }: EditorSectionProps): ReactNode {
  const user = useCurrentUser();
  const { field, fieldState } = useController({ control, name: 'hostIds' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const savedHosts = meetingType?.hosts ?? [];
  const knownHosts = [user, ...savedHosts, ...(useOrganizationQuery().data?.members ?? [])];
  const hostNames = field.value.map(
    (hostId) => knownHosts.find(({ id }) => id === hostId)?.displayName ?? 'Former member',
  );

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <ListRow title="Hosts" value={formatHosts(hostNames)} error={fieldState.error?.message} onPress={openPicker} />
      {isPickerOpen && (
        <HostPickerSheet
          hostIds={field.value}
          savedHosts={savedHosts}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function HostsSection({ control, meetingType }: EditorSectionProps): ReactNode {
  const { organization } = useCurrentUser();
  const { field: scope } = useController({ control, name: 'scope' });
  const [kind, hostIds] = useWatch({ control, name: ['kind', 'hostIds'] });
  if (!organization) return null;
  return (
    <>
      <ScopeSection
        value={scope.value}
        onChange={scope.onChange}
        descriptions={{
          personal: 'Teammates see its bookings only as busy time.',
          organization: `Admins of ${organization.name} can manage it and its bookings. It can’t be made personal later.`,
        }}
        disabled={Boolean(meetingType?.orgId)}
      />
      {scope.value === 'organization' && (
        <Section title="Who">
          <Card>
            <HostsRow control={control} meetingType={meetingType} />
            {hostIds.length > 1 && kind === 'one_on_one' && (
              <FormSelectRow control={control} name="hostMode" label="Who attends" options={HOST_MODE_OPTIONS} />
            )}
          </Card>
        </Section>
      )}
    </>
  );
}
