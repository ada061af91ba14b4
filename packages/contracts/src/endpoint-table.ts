import { authEndpoints } from './auth';
import { bookingEndpoints } from './booking-requests';
import { calendarFeedEndpoints } from './calendar-feeds';
import { clientEndpoints } from './clients';
import { meetingTypeEndpoints } from './meeting-types';
import { notificationEndpoints } from './notifications';
import { organizationEndpoints } from './organizations';
import { pollEndpoints } from './polls';
import { scheduleEndpoints } from './schedules';
import { settingsEndpoints } from './settings';
import { sharingEndpoints } from './sharing';
import { slotEndpoints } from './slots';

/** Every endpoint of the API. The server's routes, the app's requests and the OpenAPI document derive from it. */
export const endpoints = {
  ...authEndpoints,
  ...bookingEndpoints,
  ...calendarFeedEndpoints,
  ...clientEndpoints,
  ...meetingTypeEndpoints,
  ...notificationEndpoints,
  ...organizationEndpoints,
  ...pollEndpoints,
  ...scheduleEndpoints,
  ...settingsEndpoints,
  ...sharingEndpoints,
  ...slotEndpoints,
};
