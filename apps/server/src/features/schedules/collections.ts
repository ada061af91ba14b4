import type { SlotSchedule } from '@repo/scheduling';
import type { IndexDescription } from 'mongodb';

export interface ScheduleDocument extends Omit<SlotSchedule, 'holidayDates'> {
  _id: string;
  ownerId: string;
  /** Always null for a global schedule, which only its owner sees. */
  orgId: string | null;
  name: string;
  isGlobal: boolean;
  /** ISO 3166 alpha-3. */
  holidayCountry: string | null;
  /** Incremented by `lockSchedule`. */
  version?: number;
}

export const INDEXES: Record<'schedules', IndexDescription[]> = {
  schedules: [{ key: { ownerId: 1, isGlobal: 1 } }, { key: { orgId: 1 } }],
};
