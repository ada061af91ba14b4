import { endpoints } from '@repo/contracts';
import { SAMPLE_FEED_URLS } from '../sample-feeds';
import type { DemoUser } from './demo-api';
import { DEMO_TIME_ZONE, getWorkday } from './demo-calendar';

const FULL_DAY = [{ start: '09:00', end: '17:30' }];
const SPLIT_DAY = [
  { start: '09:00', end: '12:00' },
  { start: '13:00', end: '17:00' },
];
const EVENING = [{ start: '18:00', end: '21:00' }];

export async function seedAvailability(user: DemoUser): Promise<void> {
  const {
    items: [globalSchedule],
  } = await user.call(endpoints.listSchedules, {});
  await user.call(endpoints.updateSchedule, {
    params: { id: globalSchedule?.id ?? '' },
    body: {
      name: 'Global schedule',
      timeZone: DEMO_TIME_ZONE,
      weekly: { 0: [], 1: SPLIT_DAY, 2: FULL_DAY, 3: FULL_DAY, 4: FULL_DAY, 5: FULL_DAY, 6: [] },
      overrides: [
        { date: getWorkday(11), closed: false, ranges: [{ start: '14:00', end: '17:00' }] },
        ...[20, 21, 22].map((workdayOffset) => ({ date: getWorkday(workdayOffset), closed: true, ranges: [] })),
      ],
      holidayCountry: 'DEU',
    },
  });
  await user.call(endpoints.createSchedule, {
    body: {
      name: 'Evenings',
      scope: 'personal',
      timeZone: DEMO_TIME_ZONE,
      weekly: { 0: [], 1: [], 2: EVENING, 3: [], 4: EVENING, 5: [], 6: [] },
      overrides: [],
      holidayCountry: null,
    },
  });
  await user.call(endpoints.addCalendarFeed, { body: { url: SAMPLE_FEED_URLS.work } });
}
