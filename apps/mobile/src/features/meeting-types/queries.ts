import { endpoints } from '@repo/contracts';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation';
import { useApiQuery, type ApiQuery } from '../../api/use-api-query';

export function useMeetingTypesQuery(): ApiQuery<typeof endpoints.listMeetingTypes> {
  return useApiQuery('meetingTypes', endpoints.listMeetingTypes, {}, { isPersisted: true });
}

export function useCreateMeetingTypeMutation(): ApiMutation<typeof endpoints.createMeetingType> {
  return useApiMutation(endpoints.createMeetingType, { invalidates: ['meetingTypes', 'schedules'] });
}

export function useUpdateMeetingTypeMutation(): ApiMutation<typeof endpoints.updateMeetingType> {
  return useApiMutation(endpoints.updateMeetingType, { invalidates: ['meetingTypes', 'schedules', 'slots'] });
}
