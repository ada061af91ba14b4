import { endpoints } from '@repo/contracts';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation';
import { useApiQuery, type ApiQuery } from '../../api/use-api-query';

export function useCalendarFeedsQuery(): ApiQuery<typeof endpoints.listCalendarFeeds> {
  return useApiQuery('calendarFeeds', endpoints.listCalendarFeeds, {}, { isPersisted: true });
}

export function useAddCalendarFeedMutation(): ApiMutation<typeof endpoints.addCalendarFeed> {
  return useApiMutation(endpoints.addCalendarFeed, { invalidates: ['calendarFeeds', 'slots'] });
}

export function useSyncCalendarFeedMutation(): ApiMutation<typeof endpoints.syncCalendarFeed> {
  return useApiMutation(endpoints.syncCalendarFeed, { invalidates: ['calendarFeeds', 'slots'] });
}

export function useRemoveCalendarFeedMutation(): ApiMutation<typeof endpoints.removeCalendarFeed> {
  return useApiMutation(endpoints.removeCalendarFeed, { invalidates: ['calendarFeeds', 'slots'] });
}
