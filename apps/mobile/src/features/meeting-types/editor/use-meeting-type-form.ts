import type { MeetingType, MeetingTypeInput } from '@repo/contracts';
import { showToast } from '../../../ui/toast';
import { useSchemaForm, type SchemaForm } from '../../../ui/use-schema-form';
import { useNewVotesGuard } from '../../polls/editor/use-new-votes-guard';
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

  async function saveMeetingType(body: MeetingTypeInput): Promise<boolean> {
    if (body.poll) {
      const { candidateSlots } = body.poll;
      const restoredStarts = await askForStartsToRestore(candidateSlots);
      if (restoredStarts.length > 0) {
        form.setValue('poll.candidateSlots', [...candidateSlots, ...restoredStarts].sort(), { shouldDirty: true });
        return false;
      }
    }
    const savedType = await (meetingType
      ? updateMutation.mutateAsync({ params: { id: meetingType.id }, body })
      : createMutation.mutateAsync({ body }));
    showSavedToast(savedType);
    return true;
  }

  return form;
}
