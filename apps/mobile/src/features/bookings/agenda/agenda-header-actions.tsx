import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import { IconButton } from '../../../ui/button';
import { HostFilterButton } from './host-filter-controls';
import type { HostFilter } from './use-host-filter';

interface AgendaHeaderActionsProps {
  hostFilter: HostFilter;
  onOpenSearch: () => void;
}

export function AgendaHeaderActions({ hostFilter, onOpenSearch }: AgendaHeaderActionsProps): ReactNode {
  return (
    <>
      <IconButton icon={Search} label="Search" onPress={onOpenSearch} />
      {hostFilter.isAvailable && <HostFilterButton {...hostFilter} />}
      <IconButton icon={Plus} label="New booking" onPress={() => runIfOnline(() => router.push('/bookings/new'))} />
    </>
  );
}
