import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import { IconButton } from '../../../ui/button';
import type { Option } from '../../../ui/segmented-control';
import { OptionSheet } from '../../../ui/select-row';
import { useCurrentUser } from '../../auth/current-user';
import type { HostFilter } from './use-host-filter';

export function HostFilterButton({ hostId, members, setHostId }: HostFilter): ReactNode {
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const options: Option<string | undefined>[] = [
    { value: undefined, label: 'All hosts' },
    { value: user.id, label: 'Only me' },
    ...members
      .filter(({ id }) => id !== user.id)
      .map(({ id, displayName, email }) => ({ value: id, label: displayName, description: email })),
  ];
  return (
    <>
      <IconButton icon={ListFilter} label="Filter by host" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          label="Filter by host"
          options={options}
          value={hostId}
          onChange={setHostId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A remembered filter hides bookings, so it stays in sight while it applies. */
export function HostFilterBanner({ hostId, members, setHostId }: HostFilter): ReactNode {
  const user = useCurrentUser();
  if (!hostId) return null;
  const hostName = hostId === user.id ? 'you' : members.find(({ id }) => id === hostId)?.displayName;
  return (
    <Banner
      tone="neutral"
      icon={ListFilter}
      message={`Hosted by ${hostName ?? 'one teammate'}`}
      action={{ label: 'Show all', onPress: () => setHostId(undefined) }}
    />
  );
}
