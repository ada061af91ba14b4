import { endpoints } from '@repo/contracts';
import { useApiQuery, type ApiQuery } from '../../api/use-api-query';

export function useSchedulesQuery(): ApiQuery<typeof endpoints.listSchedules> {
  return useApiQuery('schedules', endpoints.listSchedules, {}, { isPersisted: true });
}
