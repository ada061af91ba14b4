import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { explainSlots } from '../slots/explain-slots';
import { createSchedule } from './create-schedule';
import { deleteSchedule } from './delete-schedule';
import { listAffectedBookings } from './list-affected-bookings';
import { listUpcomingHolidays } from './list-holidays';
import { listSchedules } from './list-schedules';
import { updateSchedule } from './update-schedule';

export function registerScheduleRoutes(app: App): void {
  registerRoute(app, endpoints.listSchedules, listSchedules);
  registerRoute(app, endpoints.createSchedule, (context, { body }) => createSchedule(context, body));
  registerRoute(app, endpoints.updateSchedule, (context, { params, body }) => updateSchedule(context, params.id, body));
  registerRoute(app, endpoints.deleteSchedule, (context, { params }) => deleteSchedule(context, params.id));
  registerRoute(app, endpoints.listAffectedBookings, (context, { params, body }) =>
    listAffectedBookings(context, params.id, body),
  );
  registerRoute(app, endpoints.listHolidayCountries, ({ holidaySource }) => ({ items: holidaySource.listCountries() }));
  registerRoute(app, endpoints.listHolidays, (context, { params }) =>
    listUpcomingHolidays(context, params.countryCode),
  );
  registerRoute(app, endpoints.explainSlots, (context, { params, query }) => explainSlots(context, params.id, query));
}
