import { createTimeFormatter, formatTimeZone, MINUTE_MS } from '@repo/time';
import type { Context } from '../../../context';
import { createId } from '../../../database/create-id';
import type { EmailContent } from '../../../emails/email-content';
import { renderEmail } from '../../../emails/render-email';
import { EMAIL_ATTEMPT_COUNT } from '../../../emails/send-email';
import { enqueueJob, type JobDefinition } from '../../../jobs/job-definition';
import type { PollVoteDocument } from '../collections';
import type { PollMeetingType } from '../load-poll';
import { buildVotePath } from '../vote-links';
import { loadPollSender } from './load-poll-sender';

interface VoteEmail {
  voteId: string;
  messageId: string;
  to: string;
  replyTo?: string;
  content: EmailContent;
}

/** Adds the personal link when it runs, so that the outbox holds no token. */
export const sendVoteEmailJob: JobDefinition<VoteEmail> = {
  type: 'send_vote_email',
  maxAttemptCount: EMAIL_ATTEMPT_COUNT,
  run(context, { voteId, content, ...headers }) {
    const actions = [{ label: 'Change my vote', url: context.config.publicUrl + buildVotePath(context, voteId) }];
    return context.mailer.sendEmail({ ...headers, ...renderEmail({ ...content, actions }) });
  },
};

function listVoteDetails({ durationMin, poll }: PollMeetingType, vote: PollVoteDocument): EmailContent['details'] {
  const { formatDay, formatDateTime, formatTimeRange } = createTimeFormatter(vote);
  const starts = vote.slotStarts.map((start) => start.getTime());
  const lines = starts.map(
    (start) => `${formatDay(start, 'short')}, ${formatTimeRange(start, start + durationMin * MINUTE_MS)}`,
  );
  return [
    { label: 'You voted for', value: lines.join('\n') || 'No times at the moment' },
    { label: 'Time zone', value: formatTimeZone(starts[0] ?? poll.closesAt.getTime(), vote.timeZone) },
    { label: 'Voting closes', value: formatDateTime(poll.closesAt.getTime(), 'long') },
  ];
}

export async function enqueueVoteEmail(
  context: Context,
  meetingType: PollMeetingType,
  vote: PollVoteDocument,
  { isRepeat }: { isRepeat: boolean },
): Promise<void> {
  const { title, replyTo } = await loadPollSender(context, meetingType);
  const content = {
    subject: `Your vote: ${title}`,
    heading: isRepeat ? 'You’ve already voted' : 'Your vote is in',
    paragraphs: [
      title,
      isRepeat
        ? 'We got a second vote from this address and kept your earlier one. To change it, use the button below.'
        : 'We’ll email you when a time is chosen.',
    ],
    details: listVoteDetails(meetingType, vote),
    footnote: 'This link is just for you. Anyone who has it can change your vote.',
  };
  await enqueueJob(context, sendVoteEmailJob, {
    voteId: vote._id,
    messageId: createId(),
    to: vote.email,
    replyTo,
    content,
  });
}
