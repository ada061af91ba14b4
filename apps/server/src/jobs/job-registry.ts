import { sendEmailJob } from '../emails/send-email';
import { AUTH_JOBS } from '../features/auth/jobs';
import { BOOKING_JOBS } from '../features/bookings/jobs';
import { CALENDAR_FEED_JOBS } from '../features/calendar-feeds/jobs';
import { NOTIFICATION_JOBS } from '../features/notifications/jobs';
import { ORGANIZATION_JOBS } from '../features/organizations/jobs';
import { POLL_JOBS } from '../features/polls/jobs';
import type { JobDefinition } from './job-definition';

const JOB_DEFINITIONS: JobDefinition<unknown>[] = [
  sendEmailJob,
  ...AUTH_JOBS,
  ...BOOKING_JOBS,
  ...CALENDAR_FEED_JOBS,
  ...NOTIFICATION_JOBS,
  ...ORGANIZATION_JOBS,
  ...POLL_JOBS,
];

export function getJobDefinition(type: string): JobDefinition<unknown> {
  const definition = JOB_DEFINITIONS.find((candidate) => candidate.type === type);
  if (!definition) throw new RangeError(`no job definition has type=${type}`);
  return definition;
}
