import type { IndexDescription } from 'mongodb';

export interface JobDocument {
  _id: string;
  type: string;
  payload: unknown;
  /** When the job is next due. It serves as the schedule, the lease and the backoff. */
  runAt: Date;
  attemptCount: number;
  /** Identifies the current claim, so that a runner whose lease ended or whose job was replaced changes nothing. */
  claimId?: string;
}

export const INDEXES: Record<'jobs', IndexDescription[]> = { jobs: [{ key: { runAt: 1 } }] };
