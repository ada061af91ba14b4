import type { MeetingType, PollCandidate, PollResults } from '@repo/contracts';
import { formatCount } from '@repo/time';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import { useDeviceServices } from '../../../device/device-services';
import { Button } from '../../../ui/button';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { openMeetingTypeSettings, openShareScreen } from '../../meeting-types/navigation';
import { useClosePollMutation, useConfirmPollMutation } from '../queries';
import { getRefusalReason } from './candidate-ranking';

interface PollActionsProps {
  meetingType: MeetingType;
  results: PollResults;
  selectedCandidate: PollCandidate | undefined;
}

function formatPeople(count: number): string {
  return formatCount(count, 'person', 'people');
}

function Note({ text }: { text: string }): ReactNode {
  return (
    <Text size="small" color="textMuted" isCentered>
      {text}
    </Text>
  );
}

function ConfirmButton({ meetingType, results, selectedCandidate }: PollActionsProps): ReactNode {
  const { confirmAction, triggerHaptic } = useDeviceServices();
  const { formatDay, formatDateTime } = useViewerTimeFormatter();
  const { mutate, isPending } = useConfirmPollMutation();
  const refusalReason = selectedCandidate
    ? getRefusalReason(selectedCandidate)
    : 'None of the times with votes is free.';
  if (!selectedCandidate || refusalReason) {
    return (
      <>
        {refusalReason && <Note text={refusalReason} />}
        <Button label="Confirm" disabled />
      </>
    );
  }

  const { start, voterIds } = selectedCandidate;
  const startText = formatDateTime(Date.parse(start));
  const otherVoterCount = results.voterCount - voterIds.length;

  function handleConfirmed(): void {
    triggerHaptic('success');
    showToast({ title: 'Meeting booked', message: startText });
  }

  async function confirmCandidate(): Promise<void> {
    const otherVotersText =
      otherVoterCount > 0 ? ` and tell ${formatCount(otherVoterCount, 'other voter')} the result` : '';
    const isConfirmed = await confirmAction({
      title: `Book ${startText}?`,
      message: `This closes the poll. We’ll invite ${formatPeople(voterIds.length)}${otherVotersText}.`,
      confirmLabel: 'Book',
    });
    if (isConfirmed) mutate({ params: { id: meetingType.id }, body: { start } }, { onSuccess: handleConfirmed });
  }

  return (
    <Button
      label={`Confirm ${formatDay(Date.parse(start))} for ${formatPeople(voterIds.length)}`}
      isLoading={isPending}
      onPress={() => runIfOnline(confirmCandidate)}
    />
  );
}

function CloseButton({ meetingTypeId }: { meetingTypeId: string }): ReactNode {
  const { confirmAction } = useDeviceServices();
  const { mutate, isPending } = useClosePollMutation();

  async function closePoll(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Close this poll?',
      message: 'Nobody can vote any more. You can still confirm a time later.',
      confirmLabel: 'Close poll',
      isDestructive: true,
    });
    if (isConfirmed)
      mutate({ params: { id: meetingTypeId } }, { onSuccess: () => showToast({ title: 'Poll closed' }) });
  }

  return (
    <Button
      variant="plain"
      label="Close poll without a meeting"
      isLoading={isPending}
      onPress={() => runIfOnline(closePoll)}
    />
  );
}

export function PollActions(props: PollActionsProps): ReactNode {
  const { meetingType, results } = props;
  const { bookingId, voterCount, status } = results;
  if (bookingId) return <Button label="View booking" onPress={() => router.push(`/bookings/${bookingId}`)} />;
  const isOpen = status === 'open';
  return (
    <>
      {voterCount > 0 && <ConfirmButton {...props} />}
      {voterCount === 0 && isOpen && meetingType.active && (
        <Button icon={Share} label="Share to get votes" onPress={() => openShareScreen(meetingType.id)} />
      )}
      {isOpen && <CloseButton meetingTypeId={meetingType.id} />}
      {!isOpen && meetingType.canEdit && (
        <Button
          variant="secondary"
          label="Edit poll to reopen voting"
          onPress={() => openMeetingTypeSettings(meetingType)}
        />
      )}
      {!isOpen && !meetingType.canEdit && <Note text="Its owner or an admin can reopen the voting." />}
    </>
  );
}
