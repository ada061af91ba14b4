import { formatCount, groupByLocalDate, MINUTE_MS } from '@repo/time';
import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { HttpContext } from '../../../http/app';
import { FormError } from '../../../pages/form-field';
import type { FormState } from '../../../pages/form-state';
import { Layout } from '../../../pages/layout';
import { TimeZoneForm } from '../../../pages/time-zone-form';
import type { Visitor } from '../../../pages/visitor';
import type { Profile } from '../../auth/profiles';
import { Fact, MeetingSummary } from '../../meeting-types/meeting-summary';
import type { VotableCandidate } from '../list-votable-candidates';
import type { PollMeetingType } from '../load-poll';
import { POLL_STYLES } from './poll-styles';

export interface BallotProps {
  meetingType: PollMeetingType;
  profile: Profile;
  hostNames?: string;
  visitor: Visitor;
  path: string;
  /** The path that receives the form. Defaults to `path`. */
  actionPath?: string;
  candidates: VotableCandidate[];
  /** UTC ISO instants. */
  selectedStarts: string[];
  form?: FormState;
  isIndexable?: boolean;
}

export async function readSelectedStarts(http: HttpContext): Promise<string[]> {
  return new URLSearchParams(await http.req.text()).getAll('slotStarts');
}

function formatInstruction({ meetingType, candidates }: BallotProps): string {
  const { maxVotesPerInvitee } = meetingType.poll;
  if (maxVotesPerInvitee === 1) return 'Choose the one that suits you best.';
  if (maxVotesPerInvitee >= candidates.length) return 'Choose all that suit you.';
  return `Choose up to ${formatCount(maxVotesPerInvitee, 'time')}.`;
}

function Choice({ ballot, candidate }: { ballot: BallotProps; candidate: VotableCandidate }): JSX.Element {
  const { meetingType, visitor, selectedStarts } = ballot;
  const start = candidate.start.getTime();
  const value = candidate.start.toISOString();
  const timeRange = visitor.formatTimeRange(start, start + meetingType.durationMin * MINUTE_MS);
  return (
    <label class="choice">
      <input
        type={meetingType.poll.maxVotesPerInvitee === 1 ? 'radio' : 'checkbox'}
        name="slotStarts"
        value={value}
        aria-label={`${visitor.formatDay(start, 'long')}, ${timeRange}`}
        checked={!candidate.isFull && selectedStarts.includes(value)}
        disabled={candidate.isFull}
      />
      {timeRange}
      {candidate.isFull && <small>Full</small>}
    </label>
  );
}

function Choices({ ballot }: { ballot: BallotProps }): JSX.Element {
  const { candidates, visitor, form } = ballot;
  const days = groupByLocalDate(candidates, ({ start }) => start.getTime(), visitor.timeZone);
  return (
    <fieldset class="ballot">
      <legend>
        <h2>Which times work for you?</h2>
        <span class="muted small">{formatInstruction(ballot)}</span>
      </legend>
      <FormError form={{ values: {}, formError: form?.fieldErrors?.slotStarts ?? form?.formError }} />
      {[...days].map(([date, dayCandidates]) => (
        <div>
          <h3>{visitor.formatDate(date, 'long')}</h3>
          <div class="choices">
            {dayCandidates.map((candidate) => (
              <Choice ballot={ballot} candidate={candidate} />
            ))}
          </div>
        </div>
      ))}
    </fieldset>
  );
}

/** The poll's summary beside its candidates. `children` are the form's other fields and its buttons. */
export function BallotPage({ children, ...ballot }: PropsWithChildren<BallotProps>): JSX.Element {
  const { meetingType, profile, hostNames, visitor, path, actionPath = path, candidates, isIndexable } = ballot;
  const { closesAt } = meetingType.poll;
  return (
    <Layout title={`Vote: ${meetingType.name} · ${profile.name}`} isIndexable={isIndexable} styles={POLL_STYLES}>
      <div class="panel">
        <MeetingSummary meetingType={meetingType} profile={profile} hostNames={hostNames}>
          <Fact icon="calendarClock">Vote by {visitor.formatDateTime(closesAt.getTime())}</Fact>
          <TimeZoneForm visitor={visitor} path={path} instant={(candidates[0]?.start ?? closesAt).getTime()} />
        </MeetingSummary>
        <form class="form" method="post" action={visitor.buildUrl(actionPath)}>
          <Choices ballot={ballot} />
          {children}
        </form>
      </div>
    </Layout>
  );
}
