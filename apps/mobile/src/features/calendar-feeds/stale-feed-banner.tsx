import { isFeedStale } from '@repo/contracts';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { useNow } from '../../ui/use-now';
import { useCalendarFeedsQuery } from './queries';

export function StaleFeedBanner(): ReactNode {
  const now = useNow();
  const hasStaleFeed = useCalendarFeedsQuery().data?.items.some((feed) => isFeedStale(feed, now));
  if (!hasStaleFeed) return null;
  return (
    <Banner
      icon={CalendarX}
      message="A calendar stopped syncing. Its new events don’t block your time."
      action={{ label: 'Fix', onPress: () => router.push('/calendar-feeds') }}
    />
  );
}
