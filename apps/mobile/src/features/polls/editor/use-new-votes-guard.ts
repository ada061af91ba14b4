import type { MeetingType, PollResults } from '@repo/contracts';
import { formatCount } from '@repo/time';
import { useState } from 'react';
import { useDeviceServices } from '../../../device/device-services';
import { useViewerTimeFormatter } from '../../auth/current-user';

/**
 * A save deletes the votes of each candidate that it drops, including votes that arrived after the editor opened.
 * The returned function asks about those, and resolves to the dropped starts that the user chose to keep.
 */
export function useNewVotesGuard(
  meetingType?: MeetingType,
): (latestResults: PollResults, candidateSlots: string[]) => Promise<string[]> {
  const { confirmAction } = useDeviceServices();
  const { formatDateTime } = useViewerTimeFormatter();
  const [initialVoteCounts] = useState(meetingType?.poll?.voteCounts ?? {});

  return async function askForStartsToRestore({ candidates }, candidateSlots) {
    const affectedCandidates = candidates.filter(
      ({ start, voterIds }) => !candidateSlots.includes(start) && voterIds.length > (initialVoteCounts[start] ?? 0),
    );
    if (affectedCandidates.length === 0) return [];

    const starts = affectedCandidates.map(({ start }) => start);
    const startsText = starts.map((start) => formatDateTime(Date.parse(start))).join(' and ');
    const voteCount = affectedCandidates.flatMap(({ voterIds }) => voterIds).length;
    const shouldDelete = await confirmAction({
      title: `Delete ${formatCount(voteCount, 'vote')}?`,
      message: `While you were editing, someone voted for ${startsText}, which you removed or changed.`,
      confirmLabel: 'Delete and save',
      cancelLabel: starts.length === 1 ? 'Keep that time' : 'Keep those times',
      isDestructive: true,
    });
    return shouldDelete ? [] : starts;
  };
}
