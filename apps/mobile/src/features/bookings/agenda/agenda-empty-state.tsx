import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../../api/online';
import { EmptyState } from '../../../ui/empty-state';
import { openNewMeetingType } from '../../meeting-types/navigation';
import { useMeetingTypesQuery } from '../../meeting-types/queries';
import type { AgendaCriteria } from './agenda-bookings';

function SearchEmptyState({ filter, search }: Omit<AgendaCriteria, 'hostId'>): ReactNode {
  const hint = useIsOnline()
    ? 'Try a client’s name, a title or a meeting type.'
    : 'While you’re offline, only saved bookings are searched.';
  return <EmptyState icon={SearchX} title="No matches" message={`No ${filter} booking matches “${search}”. ${hint}`} />;
}

export function AgendaEmptyState({ filter, hostId, search }: AgendaCriteria): ReactNode {
  const hasMeetingType = Boolean(useMeetingTypesQuery().data?.items.length);
  if (search) return <SearchEmptyState filter={filter} search={search} />;
  if (hostId)
    return (
      <EmptyState
        icon={CalendarCheck}
        title={`No ${filter} bookings`}
        message="This host has none. Tap Show all to see the whole team’s."
      />
    );
  if (filter === 'past')
    return (
      <EmptyState icon={CalendarCheck} title="No past meetings" message="Meetings move here once they’ve ended." />
    );
  if (filter === 'cancelled')
    return <EmptyState icon={CalendarX} title="Nothing cancelled" message="Cancelled bookings are kept here." />;
  if (hasMeetingType) {
    return (
      <EmptyState
        icon={CalendarPlus}
        title="Nothing coming up"
        message="Share a link, and new bookings will show up here."
        action={{ label: 'Share a link', onPress: () => router.navigate('/meeting-types') }}
      />
    );
  }
  return (
    <EmptyState
      icon={CalendarPlus}
      title="No bookings yet"
      message="Create a meeting type and share its link. Bookings will show up here."
      action={{ label: 'Create meeting type', onPress: openNewMeetingType }}
    />
  );
}
