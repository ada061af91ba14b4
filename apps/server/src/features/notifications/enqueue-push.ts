import type { PushData } from '@repo/contracts';
import type { Context } from '../../context';

export interface PushRequest {
  userIds: string[];
  /** The user who acted, who gets no push. */
  actorId?: string;
  data: PushData;
  title: string;
  body: string;
  /** An instant that is appended to `body` in each recipient's time zone. */
  time?: Date;
}

export async function enqueuePush(_context: Context, _request: PushRequest): Promise<void> {}
