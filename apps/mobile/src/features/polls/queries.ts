import { endpoints } from '@repo/contracts';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation';
import { useApiQuery, type ApiQuery } from '../../api/use-api-query';

export function usePollResultsQuery(id: string): ApiQuery<typeof endpoints.getPollResults> {
  return useApiQuery('polls', endpoints.getPollResults, { params: { id } }, { refetchOnMount: 'always' });
}

/** It writes nothing, but is a mutation because it runs once, as a step of saving, and must fail while offline. */
export function useFetchPollResultsMutation(): ApiMutation<typeof endpoints.getPollResults> {
  return useApiMutation(endpoints.getPollResults, { invalidates: ['meetingTypes'] });
}

export function useConfirmPollMutation(): ApiMutation<typeof endpoints.confirmPoll> {
  return useApiMutation(endpoints.confirmPoll, {
    invalidates: ['polls', 'meetingTypes', 'bookings', 'clients', 'slots'],
  });
}

export function useClosePollMutation(): ApiMutation<typeof endpoints.closePoll> {
  return useApiMutation(endpoints.closePoll, { invalidates: ['polls', 'meetingTypes', 'slots'] });
}

export function useSuggestPollSlotsMutation(
  onSuggest: (starts: string[]) => void,
): ApiMutation<typeof endpoints.suggestPollSlots> {
  return useApiMutation(endpoints.suggestPollSlots, { onSuccess: ({ candidateSlots }) => onSuggest(candidateSlots) });
}
