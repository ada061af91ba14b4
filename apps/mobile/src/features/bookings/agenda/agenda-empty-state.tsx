import type { BookingFilter } from '@repo/contracts';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/empty-state';
import { openNewMeetingType } from '../../meeting-types/navigation';
import { useMeetingTypesQuery } from '../../meeting-types/queries';

export function AgendaEmptyState({ filter }: { filter: BookingFilter }): ReactNode {
  const hasMeetingType = Boolean(useMeetingTypesQuery().data?.items.length);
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
