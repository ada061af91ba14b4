import { formatTimeZone, MINUTE_MS } from '@repo/time';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Visitor } from '../../../pages/visitor';
import { Fact } from '../../meeting-types/meeting-summary';
import type { PollMeetingType } from '../load-poll';

interface VoteReceiptProps {
  meetingType: PollMeetingType;
  visitor: Visitor;
  slotStarts: string[];
}

/** Repeats the submitted `slotStarts`. It renders nothing when they are empty. */
export function VoteReceipt({ meetingType, visitor, slotStarts }: VoteReceiptProps): JSX.Element {
  const starts = slotStarts.map((start) => Date.parse(start));
  if (starts[0] === undefined) return <></>;
  return (
    <div class="facts receipt">
      <strong>{meetingType.name}</strong>
      {starts.map((start) => (
        <Fact icon="calendar">
          <strong>
            {visitor.formatDay(start, 'short')},{' '}
            {visitor.formatTimeRange(start, start + meetingType.durationMin * MINUTE_MS)}
          </strong>
        </Fact>
      ))}
      <Fact icon="globe">{formatTimeZone(starts[0], visitor.timeZone)}</Fact>
    </div>
  );
}
