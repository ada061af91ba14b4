import { ERROR_STATUSES, instantSchema, voteInputSchema } from '@repo/contracts';
import type { JSX } from 'hono/jsx/jsx-runtime';
import * as v from 'valibot';
import type { RequestContext } from '../../../context';
import { parseInput } from '../../../http/api-error';
import type { HttpContext } from '../../../http/app';
import { describeFormError, readFormValues } from '../../../pages/form-state';
import { InviteeFields } from '../../../pages/invitee-fields';
import { MessagePage } from '../../../pages/message-page';
import { sendPage } from '../../../pages/send-page';
import { createVisitor } from '../../../pages/visitor';
import type { PublishedMeetingType } from '../../meeting-types/published-meeting-type';
import { createVote } from '../create-vote';
import { isPollOpen } from '../is-poll-open';
import { listVotableCandidates } from '../list-votable-candidates';
import { requirePoll } from '../load-poll';
import { BallotPage, readSelectedStarts, type BallotProps } from './ballot-page';
import { PollClosedPage } from './poll-closed-page';
import { VoteReceipt } from './vote-receipt';

function VotingPage(ballot: BallotProps): JSX.Element {
  return (
    <BallotPage {...ballot} actionPath={`${ballot.path}/book`}>
      <h2>Your details</h2>
      <InviteeFields form={{ values: ballot.form?.values ?? {}, fieldErrors: ballot.form?.fieldErrors }} />
      <button class="button">Send my vote</button>
      <p class="muted small">Other voters can’t see your name or your choices.</p>
    </BallotPage>
  );
}

/** The query parameter `start` preselects a candidate, for the links of a shared email or PDF. */
export async function showVotingPage(
  context: RequestContext,
  http: HttpContext,
  published: PublishedMeetingType,
): Promise<Response> {
  const meetingType = requirePoll(published.meetingType);
  const candidates = await listVotableCandidates(context, meetingType, published);
  if (!isPollOpen(meetingType, context.clock.getNow()) || candidates.length === 0) {
    return sendPage(http, <PollClosedPage meetingType={meetingType} profile={published.profile} />);
  }
  const startText = http.req.query('start');
  return sendPage(
    http,
    <VotingPage
      {...published}
      meetingType={meetingType}
      visitor={createVisitor(http, published)}
      candidates={candidates}
      selectedStarts={v.is(instantSchema, startText) ? [new Date(startText).toISOString()] : []}
      isIndexable={!published.token && !published.allowedInterval}
    />,
  );
}

export async function submitVotingPage(
  context: RequestContext,
  http: HttpContext,
  published: PublishedMeetingType,
): Promise<Response> {
  const meetingType = requirePoll(published.meetingType);
  const visitor = createVisitor(http, published);
  const values = await readFormValues(http);
  const selectedStarts = await readSelectedStarts(http);
  try {
    const { timeZone, uses24HourClock } = visitor;
    const input = parseInput(voteInputSchema, { ...values, slotStarts: selectedStarts, timeZone, uses24HourClock });
    await createVote(context, published, input);
    const message = `We’re sending ${input.email} a personal link to see or change your vote. If you’ve voted before, your earlier vote stands.`;
    return await sendPage(
      http,
      <MessagePage icon="check" title="Thanks for voting" message={message}>
        <VoteReceipt meetingType={meetingType} visitor={visitor} slotStarts={input.slotStarts} />
      </MessagePage>,
    );
  } catch (error) {
    const { code, ...errors } = describeFormError(error);
    const candidates = await listVotableCandidates(context, meetingType, published);
    const ballot = { ...published, meetingType, visitor, candidates, selectedStarts, form: { values, ...errors } };
    return sendPage(http, <VotingPage {...ballot} />, ERROR_STATUSES[code]);
  }
}
