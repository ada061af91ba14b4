import type { Context } from '../../context';
import { createId } from '../../database/create-id';
import type { UserDocument } from '../auth/collections';

const WORKING_HOURS = [{ start: '09:00', end: '17:00' }];

export async function createGlobalSchedule({ collections, session }: Context, user: UserDocument): Promise<void> {
  await collections.schedules.insertOne(
    {
      _id: createId(),
      ownerId: user._id,
      orgId: null,
      name: 'Global schedule',
      isGlobal: true,
      timeZone: user.timeZone,
      weekly: {
        0: [],
        1: WORKING_HOURS,
        2: WORKING_HOURS,
        3: WORKING_HOURS,
        4: WORKING_HOURS,
        5: WORKING_HOURS,
        6: [],
      },
      overrides: [],
      holidayCountry: null,
    },
    { session },
  );
}
