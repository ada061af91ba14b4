import type { MeetingType, MeetingTypeInput, PollInput } from '@repo/contracts';
import { showToast } from '../../../ui/toast';
import { useSchemaForm, type SchemaForm } from '../../../ui/use-schema-form';
import { useNewVotesGuard } from '../../polls/editor/use-new-votes-guard';
import { useFetchPollResultsMutation } from '../../polls/queries';
import { useCopyLink } from '../../sharing/use-copy-link';
import { useCreateMeetingTypeMutation, useUpdateMeetingTypeMutation } from '../queries';
import { meetingTypeFormSchema, type MeetingTypeFormValues } from './meeting-type-form';

/** Edits `meetingType`, or creates one. */
export function useMeetingTypeForm(
  defaultValues: MeetingTypeFormValues,
  meetingType?: MeetingType,
): SchemaForm<MeetingTypeFormValues, MeetingTypeInput> {
  const createMutation = useCreateMeetingTypeMutation();
  const updateMutation = useUpdateMeetingTypeMutation();
  const fetchPollResults = useFetchPollResultsMutation();
  const askForStartsToRestore = useNewVotesGuard(meetingType);
  const copyLink = useCopyLink();
  const form = useSchemaForm({ schema: meetingTypeFormSchema, defaultValues, onSubmit: saveMeetingType });

  function showSavedToast({ url, active, poll }: MeetingType): void {
    const hasNewLink = active && url !== meetingType?.url;
    showToast({
      title: `${poll ? 'Poll' : 'Meeting type'} ${meetingType ? 'saved' : 'created'}`,
      action: hasNewLink ? { label: 'Copy link', onPress: () => void copyLink(url) } : undefined,
    });
  }

  /** Reconciles `poll` with what happened to it while the editor was open. Returns undefined when the user declines. */
  async function mergeLatestPoll(id: string, poll: PollInput): Promise<PollInput | undefined> {
    const latestResults = await fetchPollResults.mutateAsync({ params: { id } });
    const restoredStarts = await askForStartsToRestore(latestResults, poll.candidateSlots);
    if (restoredStarts.length > 0) {
      form.setValue('poll.candidateSlots', [...poll.candidateSlots, ...restoredStarts].sort(), { shouldDirty: true });
      return undefined;
    }
    // An unchanged closing time must not reopen a poll that a co-host has closed.
    const isClosingTimeUnchanged = poll.closesAt === form.formState.defaultValues?.poll?.closesAt;
    return isClosingTimeUnchanged ? { ...poll, closesAt: latestResults.closesAt } : poll;
  }

  async function saveMeetingType(input: MeetingTypeInput): Promise<boolean> {
    const poll = input.poll && meetingType?.poll ? await mergeLatestPoll(meetingType.id, input.poll) : input.poll;
    if (input.poll && !poll) return false;
    const body = { ...input, poll };
    const savedType = await (meetingType
      ? updateMutation.mutateAsync({ params: { id: meetingType.id }, body })
      : createMutation.mutateAsync({ body }));
    showSavedToast(savedType);
    return true;
  }

  return form;
}
