import { createTimeFormatter, formatTimeZone, MINUTE_MS } from '@repo/time';
import type { Context } from '../../../context';
import { enqueueEmail } from '../../../emails/send-email';
import type { PollVoteDocument } from '../collections';
import type { PollMeetingType } from '../load-poll';
import { loadPollSender } from './load-poll-sender';

/** Tells the voters who did not choose the confirmed `start`. The others get the booking's invitation. */
export async function enqueueResultEmails(
  context: Context,
  meetingType: PollMeetingType,
  start: number,
  votes: PollVoteDocument[],
): Promise<void> {
  const { title, replyTo } = await loadPollSender(context, meetingType);
  const end = start + meetingType.durationMin * MINUTE_MS;
  for (const { email, timeZone, uses24HourClock } of votes) {
    const { formatDay, formatTimeRange } = createTimeFormatter({ timeZone, uses24HourClock });
    const content = {
      subject: `Poll result: ${title}`,
      heading: 'Another time was chosen',
      paragraphs: [title, 'Thanks for voting. This wasn’t one of your times, so you haven’t been booked.'],
      details: [
        { label: 'Chosen time', value: `${formatDay(start, 'long')}\n${formatTimeRange(start, end)}` },
        { label: 'Time zone', value: formatTimeZone(start, timeZone) },
      ],
      footnote: 'Can you make it after all? Reply to this email to ask for an invitation.',
    };
    await enqueueEmail(context, { to: email, replyTo, content });
  }
}
