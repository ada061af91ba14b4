import { endpoints, type MeetingType, type ShareSelection } from '@repo/contracts';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation';
import { useApiQuery, type ApiQuery } from '../../api/use-api-query';

export type SharePreviewQuery = ApiQuery<typeof endpoints.previewSharedSlots>;

export function isShareable({ active, poll }: MeetingType): boolean {
  return active && (poll === null || poll.status === 'open');
}

export function useSharePreviewQuery(meetingType: MeetingType, selection: ShareSelection): SharePreviewQuery {
  return useApiQuery(
    'slots',
    endpoints.previewSharedSlots,
    { params: { id: meetingType.id }, query: selection },
    { enabled: isShareable(meetingType), staleTime: 0 },
  );
}

export function useCreateShareLinkMutation(): ApiMutation<typeof endpoints.createShareLink> {
  return useApiMutation(endpoints.createShareLink, { invalidates: ['meetingTypes', 'slots'] });
}

export function useSendShareEmailMutation(): ApiMutation<typeof endpoints.sendShareEmail> {
  return useApiMutation(endpoints.sendShareEmail, { invalidates: ['meetingTypes', 'slots'] });
}
