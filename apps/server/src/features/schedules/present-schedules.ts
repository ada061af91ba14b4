import type { Schedule } from '@repo/contracts';
import { listWeekdays } from '@repo/time';
import type { UserContext } from '../../context';
import { buildHostVisibilityFilter, getRecordScope } from '../../permissions';
import type { MeetingTypeDocument } from '../meeting-types/collections';
import type { ScheduleDocument } from './collections';

const PROJECTION = { name: 1, color: 1, kind: 1, hostIds: 1, scheduleId: 1 };
type MeetingTypeReference = Pick<MeetingTypeDocument, '_id' | keyof typeof PROJECTION>;

/** A poll's candidates do not come from the global schedule. */
function usesSchedule({ kind, hostIds, scheduleId }: MeetingTypeReference, schedule: ScheduleDocument): boolean {
  if (!schedule.isGlobal) return scheduleId === schedule._id;
  return scheduleId === null && kind !== 'poll' && hostIds.includes(schedule.ownerId);
}

/** Loads the actor's meeting types once, for any number of schedules. */
export async function createSchedulePresenter({
  collections,
  actor,
}: UserContext): Promise<(schedule: ScheduleDocument) => Schedule> {
  const meetingTypes = await collections.meetingTypes
    .find(buildHostVisibilityFilter(actor))
    .project<MeetingTypeReference>(PROJECTION)
    .toArray();
  meetingTypes.sort((first, second) => first.name.localeCompare(second.name));

  return (schedule) => ({
    ...schedule,
    id: schedule._id,
    scope: getRecordScope(schedule),
    weekly: Object.fromEntries(listWeekdays(0).map((weekday) => [weekday, schedule.weekly[weekday] ?? []])),
    meetingTypes: meetingTypes
      .filter((meetingType) => usesSchedule(meetingType, schedule))
      .map(({ _id: id, name, color }) => ({ id, name, color })),
  });
}
