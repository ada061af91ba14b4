import { ERROR_STATUSES, slotStartsSchema } from '@repo/contracts';
import type { JSX } from 'hono/jsx/jsx-runtime';
import * as v from 'valibot';
import type { Context, RequestContext } from '../../../context';
import { parseInput, requireFound } from '../../../http/api-error';
import type { HttpContext } from '../../../http/app';
import { describeFormError, readFormValues } from '../../../pages/form-state';
import { MessagePage } from '../../../pages/message-page';
import { sendPage } from '../../../pages/send-page';
import { createVisitor } from '../../../pages/visitor';
import { findProfile } from '../../auth/profiles';
import { ACTIVE_STATUS_FILTER } from '../../bookings/collections';
import { loadTeamHostNames } from '../../meeting-types/host-names';
import { TimeFacts } from '../../meeting-types/meeting-summary';
import { changeVote } from '../change-vote';
import type { PollVoteDocument } from '../collections';
import { isPollOpen } from '../is-poll-open';
import { listVotableCandidates } from '../list-votable-candidates';
import { requirePoll } from '../load-poll';
import { buildVotePath, loadVoteByToken } from '../vote-links';
import { BallotPage, readSelectedStarts, type BallotProps } from './ballot-page';
import { PollClosedPage } from './poll-closed-page';
import { VoteReceipt } from './vote-receipt';

const changedVoteSchema = v.object({ slotStarts: slotStartsSchema });

interface PersonalBallot extends BallotProps {
  vote: PollVoteDocument;
}

/** The page never links to the poll's own URL, which may hold a secret token. */
async function loadPersonalBallot(context: Context, http: HttpContext): Promise<PersonalBallot> {
  const vote = await loadVoteByToken(context, http.req.param('token') ?? '');
  const meetingType = requirePoll(await context.collections.meetingTypes.findOne({ _id: vote.meetingTypeId }));
  return {
    vote,
    meetingType,
    profile: requireFound(await findProfile(context, meetingType.profileId), 'profile'),
    hostNames: await loadTeamHostNames(context, meetingType),
    visitor: createVisitor(http, { defaultTimeZone: vote.timeZone }),
    path: buildVotePath(context, vote._id),
    candidates: await listVotableCandidates(context, meetingType, { ignoredVoteId: vote._id }),
    selectedStarts: vote.slotStarts.map((start) => start.toISOString()),
  };
}

function PersonalVotePage({ vote, ...ballot }: PersonalBallot): JSX.Element {
  return (
    <BallotPage {...ballot}>
      <p class="muted small">
        Voting as {vote.name} ({vote.email})
      </p>
      <button class="button">Save my vote</button>
      {vote.slotStarts.length > 0 && (
        <button class="button secondary" name="action" value="withdraw">
          Withdraw my vote
        </button>
      )}
    </BallotPage>
  );
}

/** Reads the time from the booking, which may have been rescheduled or cancelled since the confirmation. */
async function renderResultPage(
  context: Context,
  { meetingType, profile, visitor }: BallotProps,
): Promise<JSX.Element> {
  const { confirmation } = meetingType.poll;
  const booking =
    confirmation &&
    (await context.collections.bookings.findOne({ _id: confirmation.bookingId, status: ACTIVE_STATUS_FILTER }));
  return (
    <PollClosedPage meetingType={meetingType} profile={profile}>
      {booking && (
        <div class="facts receipt">
          <strong>Chosen time</strong>
          <TimeFacts visitor={visitor} start={booking.start.getTime()} end={booking.end.getTime()} />
        </div>
      )}
    </PollClosedPage>
  );
}

export async function showPersonalVotePage(context: RequestContext, http: HttpContext): Promise<Response> {
  const ballot = await loadPersonalBallot(context, http);
  const isOpen = ballot.meetingType.active && isPollOpen(ballot.meetingType, context.clock.getNow());
  return sendPage(http, isOpen ? <PersonalVotePage {...ballot} /> : await renderResultPage(context, ballot));
}

export async function submitPersonalVotePage(context: RequestContext, http: HttpContext): Promise<Response> {
  const ballot = await loadPersonalBallot(context, http);
  const { vote, meetingType, visitor, path } = ballot;
  const values = await readFormValues(http);
  const selectedStarts = values.action === 'withdraw' ? [] : await readSelectedStarts(http);
  try {
    const { slotStarts } = parseInput(changedVoteSchema, { slotStarts: selectedStarts });
    await changeVote(context, vote, slotStarts);
    const text =
      slotStarts.length > 0
        ? { title: 'Your vote is saved', message: 'We’ll email you when a time is chosen.' }
        : { title: 'Your vote is withdrawn', message: 'You can vote again until the poll closes.' };
    return await sendPage(
      http,
      <MessagePage icon="check" {...text}>
        <VoteReceipt meetingType={meetingType} visitor={visitor} slotStarts={slotStarts} />
        <a class="button secondary" href={visitor.buildUrl(path)}>
          Back to the poll
        </a>
      </MessagePage>,
    );
  } catch (error) {
    const { code, ...errors } = describeFormError(error);
    const page = <PersonalVotePage {...ballot} selectedStarts={selectedStarts} form={{ values, ...errors }} />;
    return sendPage(http, page, ERROR_STATUSES[code]);
  }
}
