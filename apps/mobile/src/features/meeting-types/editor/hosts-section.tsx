import type { HostMode, Scope } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Card, Section } from '../../../ui/card';
import { FormSelectRow } from '../../../ui/form-fields';
import { ListRow } from '../../../ui/list-row';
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

function ScopeRow({
  control,
  meetingType,
  organizationName,
}: EditorSectionProps & { organizationName: string }): ReactNode {
  if (meetingType?.orgId) return <ListRow title="Belongs to" value={organizationName} />;
  const options: Option<Scope>[] = [
    { value: 'organization', label: organizationName, description: 'Admins can see and manage it and its bookings' },
    { value: 'personal', label: 'Personal', description: 'Teammates see its bookings only as busy time' },
  ];
  return (
    <FormSelectRow
      control={control}
      name="scope"
      label="Belongs to"
      hint="Once it’s saved to the organization, it can’t be made personal."
      options={options}
    />
  );
}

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
  const [kind, scope, hostIds] = useWatch({ control, name: ['kind', 'scope', 'hostIds'] });
  if (!organization) return null;
  const isInOrganization = scope === 'organization';
  return (
    <Section title="Who">
      <Card>
        <ScopeRow control={control} meetingType={meetingType} organizationName={organization.name} />
        {isInOrganization && <HostsRow control={control} meetingType={meetingType} />}
        {isInOrganization && hostIds.length > 1 && kind === 'one_on_one' && (
          <FormSelectRow control={control} name="hostMode" label="Who attends" options={HOST_MODE_OPTIONS} />
        )}
      </Card>
    </Section>
  );
}
