import { endpoints } from '@repo/contracts';
import { useApiQuery, type ApiQuery } from '../../../api/use-api-query';

export function useSlotExplanationsQuery(
  meetingTypeId: string,
  date: string,
  timeZone: string,
): ApiQuery<typeof endpoints.explainSlots> {
  return useApiQuery('slots', endpoints.explainSlots, { params: { id: meetingTypeId }, query: { date, timeZone } });
}
