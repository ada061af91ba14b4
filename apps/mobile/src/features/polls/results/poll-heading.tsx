import type { MeetingType, PollResults } from '@repo/contracts';
import { formatCount, formatDuration } from '@repo/time';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui/badge';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useViewerTimeFormatter } from '../../auth/current-user';

function StatusBadge({ results: { status, closesAt } }: { results: PollResults }): ReactNode {
  const { formatDateTime } = useViewerTimeFormatter();
  if (status === 'open') return <Badge tone="accent" label={`Open until ${formatDateTime(Date.parse(closesAt))}`} />;
  return <Badge label={status === 'confirmed' ? 'Closed · meeting booked' : 'Voting closed'} />;
}

function formatTurnout({ status, voterCount, maxVotesPerInvitee, candidates }: PollResults): string {
  if (voterCount === 0) return status === 'open' ? 'No votes yet' : 'Nobody voted';
  const turnout = `${formatCount(voterCount, 'person', 'people')} voted`;
  if (maxVotesPerInvitee >= candidates.length) return turnout;
  return `${turnout} · ${maxVotesPerInvitee === 1 ? '1 vote' : `up to ${maxVotesPerInvitee} votes`} each`;
}

export function PollHeading({ meetingType, results }: { meetingType: MeetingType; results: PollResults }): ReactNode {
  return (
    <Column gap="xs">
      <Row gap="xs" isWrapping>
        <StatusBadge results={results} />
        <Badge label={formatDuration(meetingType.durationMin)} />
      </Row>
      <Text role="heading" size="title">
        {meetingType.name}
      </Text>
      <Text color="textMuted">{formatTurnout(results)}</Text>
    </Column>
  );
}
