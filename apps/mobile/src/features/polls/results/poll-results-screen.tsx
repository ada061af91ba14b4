import type { MeetingType, PollResults } from '@repo/contracts';
import { formatTimeZone } from '@repo/time';
import { useFocusEffect } from 'expo-router';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../../api/request-error';
import { useDeviceServices } from '../../../device/device-services';
import { Banner } from '../../../ui/banner';
import { IconButton, TextButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { QueryView } from '../../../ui/query-view';
import { ScrollContent } from '../../../ui/scroll-content';
import { ListSkeleton } from '../../../ui/skeleton';
import { closeScreen, StackScreen } from '../../../ui/stack-screen';
import { SPACING } from '../../../ui/theme';
import { useCurrentUser } from '../../auth/current-user';
import { FieldNote } from '../../../ui/field-note';
import { openMeetingTypeSettings, openShareScreen } from '../../meeting-types/navigation';
import { useMeetingTypeQuery } from '../../meeting-types/queries';
import { usePollResultsQuery } from '../queries';
import { findBestCandidate } from './candidate-ranking';
import { CandidateResultRow } from './candidate-result-row';
import { PollActions } from './poll-actions';
import { PollHeading } from './poll-heading';

interface LoadedPollProps {
  meetingType: MeetingType;
  results: PollResults;
}

function HeaderActions({ meetingType, results }: LoadedPollProps): ReactNode {
  const { id, active, canEdit } = meetingType;
  return (
    <Row gap="sm" style={{ paddingRight: SPACING.xs }}>
      {active && results.status === 'open' && (
        <IconButton icon={Share} label="Share poll" onPress={() => openShareScreen(id)} />
      )}
      <TextButton label={canEdit ? 'Edit' : 'Details'} onPress={() => openMeetingTypeSettings(meetingType)} />
    </Row>
  );
}

function LoadedPollScreen({
  savedAt,
  onRefresh,
  ...poll
}: LoadedPollProps & { savedAt: number; onRefresh: () => Promise<unknown> }): ReactNode {
  const { meetingType, results } = poll;
  const { candidates, confirmedStart, voterCount, status, closesAt } = results;
  const { timeZone } = useCurrentUser();
  const { triggerHaptic } = useDeviceServices();
  const [chosenStart, setChosenStart] = useState<string>();
  const selectedCandidate =
    candidates.find(({ start }) => start === (confirmedStart ?? chosenStart)) ?? findBestCandidate(candidates);
  const isSelectable = !confirmedStart && voterCount > 0;

  function selectCandidate(start: string): void {
    triggerHaptic('selection');
    setChosenStart(start);
  }

  return (
    <StackScreen
      savedAt={savedAt}
      actions={<HeaderActions {...poll} />}
      bottomBar={<PollActions {...poll} selectedCandidate={selectedCandidate} />}
    >
      <ScrollContent onRefresh={onRefresh}>
        <PollHeading {...poll} />
        {!meetingType.active && status === 'open' && (
          <Banner icon={CircleOff} message="This poll is turned off, so nobody can vote." />
        )}
        <Card role={isSelectable ? 'radiogroup' : undefined}>
          {candidates.map((candidate) => (
            <CandidateResultRow
              key={candidate.start}
              candidate={candidate}
              results={results}
              hosts={meetingType.hosts}
              isSelected={candidate === selectedCandidate}
              onSelect={isSelectable ? () => selectCandidate(candidate.start) : undefined}
            />
          ))}
        </Card>
        <FieldNote hint={`Times in ${formatTimeZone(Date.parse(candidates[0]?.start ?? closesAt), timeZone)}`} />
      </ScrollContent>
    </StackScreen>
  );
}

export function PollResultsScreen({ meetingTypeId }: { meetingTypeId: string }): ReactNode {
  const typeQuery = useMeetingTypeQuery(meetingTypeId);
  const resultsQuery = usePollResultsQuery(meetingTypeId);
  const refetchQueries = (): Promise<unknown> => Promise.all([typeQuery.refetch(), resultsQuery.refetch()]);

  // The editor above this screen can delete the poll or change its kind.
  const wasRemoved = resultsQuery.data !== undefined && hasErrorCode(resultsQuery.error, 'not_found');
  useFocusEffect(
    useCallback(() => {
      if (wasRemoved) closeScreen();
    }, [wasRemoved]),
  );

  if (typeQuery.data && resultsQuery.data) {
    return (
      <LoadedPollScreen
        meetingType={typeQuery.data}
        results={resultsQuery.data}
        savedAt={resultsQuery.dataUpdatedAt}
        onRefresh={refetchQueries}
      />
    );
  }
  const pendingQuery = resultsQuery.data ? typeQuery : resultsQuery;
  return (
    <StackScreen>
      <QueryView
        query={{ ...pendingQuery, data: undefined, refetch: refetchQueries }}
        skeleton={<ListSkeleton rowCounts={[4]} />}
      >
        {() => null}
      </QueryView>
    </StackScreen>
  );
}
