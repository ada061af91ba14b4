import { sendVoteEmailJob } from './emails/vote-email';

export const POLL_JOBS = [sendVoteEmailJob];
