import { endpoints } from '@repo/contracts';
import { useApiQuery, type ApiQuery } from '../../api/use-api-query';

export function useCalendarFeedsQuery(): ApiQuery<typeof endpoints.listCalendarFeeds> {
  return useApiQuery('calendarFeeds', endpoints.listCalendarFeeds, {}, { isPersisted: true });
}
