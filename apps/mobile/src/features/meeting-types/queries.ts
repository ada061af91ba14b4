import { endpoints } from '@repo/contracts';
import type { Resource } from '../../api/query-client';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation';
import { useApiQuery, type ApiQuery } from '../../api/use-api-query';

const DEPENDENT_RESOURCES: Resource[] = ['meetingTypes', 'bookings', 'polls', 'schedules', 'slots'];

export function useMeetingTypesQuery(): ApiQuery<typeof endpoints.listMeetingTypes> {
  return useApiQuery('meetingTypes', endpoints.listMeetingTypes, {}, { isPersisted: true });
}

/** Fetches on every mount. Until the response arrives, `data` is the cached entry of the list. */
export function useMeetingTypeQuery(id: string): ApiQuery<typeof endpoints.getMeetingType> {
  const placeholderData = useMeetingTypesQuery().data?.items.find((meetingType) => meetingType.id === id);
  return useApiQuery(
    'meetingTypes',
    endpoints.getMeetingType,
    { params: { id } },
    { placeholderData, refetchOnMount: 'always' },
  );
}

export function useCreateMeetingTypeMutation(): ApiMutation<typeof endpoints.createMeetingType> {
  return useApiMutation(endpoints.createMeetingType, { invalidates: ['meetingTypes', 'schedules'] });
}

export function useUpdateMeetingTypeMutation(): ApiMutation<typeof endpoints.updateMeetingType> {
  return useApiMutation(endpoints.updateMeetingType, { invalidates: DEPENDENT_RESOURCES });
}

export function useDuplicateMeetingTypeMutation(): ApiMutation<typeof endpoints.duplicateMeetingType> {
  return useApiMutation(endpoints.duplicateMeetingType, { invalidates: ['meetingTypes', 'schedules'] });
}

export function useSetMeetingTypeActiveMutation(): ApiMutation<typeof endpoints.setMeetingTypeActive> {
  return useApiMutation(endpoints.setMeetingTypeActive, { invalidates: DEPENDENT_RESOURCES });
}

export function useRegenerateLinkMutation(): ApiMutation<typeof endpoints.regenerateMeetingTypeLink> {
  return useApiMutation(endpoints.regenerateMeetingTypeLink, { invalidates: DEPENDENT_RESOURCES });
}

export function useDeleteMeetingTypeMutation(): ApiMutation<typeof endpoints.deleteMeetingType> {
  return useApiMutation(endpoints.deleteMeetingType, { invalidates: DEPENDENT_RESOURCES, hasOwnErrorDisplay: true });
}
