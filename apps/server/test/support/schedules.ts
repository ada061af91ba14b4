import { endpoints } from '@repo/contracts';

/** Converts '09:00-12:00' and the like to ranges. */
export function buildRanges(...texts) {
  return texts.map((text) => ({ start: text.split('-')[0], end: text.split('-')[1] }));
}

/** The default hours are 09:00 to 12:00 on Tuesdays, in London. */
export function buildScheduleInput(fields = {}) {
  return { name: 'Mornings', timeZone: 'Europe/London', weekly: { 2: buildRanges('09:00-12:00') }, ...fields };
}

export function createSchedule(user, fields) {
  return user.call(endpoints.createSchedule, { body: buildScheduleInput(fields) });
}

export async function getGlobalSchedule(user) {
  return (await user.call(endpoints.listSchedules)).items.find(({ isGlobal }) => isGlobal);
}

export async function updateGlobalSchedule(user, changes) {
  const schedule = await getGlobalSchedule(user);
  return user.call(endpoints.updateSchedule, { params: { id: schedule.id }, body: { ...schedule, ...changes } });
}

/** Creates a custom schedule that is open on Tuesdays, such as 2027-02-09, from 13:00 to 15:00. */
export function createAfternoonSchedule(user, settings = {}) {
  return createSchedule(user, { name: 'Afternoons', weekly: { 2: buildRanges('13:00-15:00') }, ...settings });
}

export async function listScheduleNames(viewer) {
  const { items } = await viewer.call(endpoints.listSchedules);
  return items.filter(({ isGlobal }) => !isGlobal).map(({ name }) => name);
}
