import { API_BASE_PATH, LIMITS } from '@repo/contracts';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { trimTrailingSlash } from 'hono/trailing-slash';
import type { Context } from './context';
import { registerAuthRoutes } from './features/auth/routes';
import { registerBookingRoutes } from './features/bookings/routes';
import { registerCalendarFeedRoutes } from './features/calendar-feeds/routes';
import { registerClientRoutes } from './features/clients/routes';
import { registerProfilePages } from './features/meeting-types/pages';
import { registerMeetingTypeRoutes } from './features/meeting-types/routes';
import { registerNotificationRoutes } from './features/notifications/routes';
import { registerOrganizationRoutes } from './features/organizations/routes';
import { registerPollRoutes } from './features/polls/routes';
import { registerScheduleRoutes } from './features/schedules/routes';
import { registerSettingsRoutes } from './features/settings/routes';
import { registerSharingRoutes } from './features/sharing/routes';
import { registerSlotRoutes } from './features/slots/routes';
import { ApiError } from './http/api-error';
import type { App } from './http/app';
import { handleError } from './http/handle-error';
import { createRequestMiddleware } from './http/request-middleware';
import { buildOpenApiDocument } from './http/openapi';
import { registerAssets } from './pages/assets';
import { runWithTimeout } from './timeout';

function rejectLargeBody(): never {
  throw new ApiError('payload_too_large', `request body must be at most ${LIMITS.requestBodyBytes} bytes`);
}

export function createApp(context: Context): App {
  const app: App = new Hono();
  app.use(createRequestMiddleware(context), trimTrailingSlash());
  app.on(
    ['POST', 'PUT', 'PATCH', 'DELETE'],
    '*',
    bodyLimit({ maxSize: LIMITS.requestBodyBytes, onError: rejectLargeBody }),
  );
  app.onError(handleError);
  app.notFound((http) => handleError(new ApiError('not_found', 'no route matches the request'), http));

  app.get('/health', async (http) => {
    await runWithTimeout(LIMITS.requestTimeoutMs, () => context.database.command({ ping: 1 }));
    return http.json({ status: 'ok' });
  });
  app.get(`${API_BASE_PATH}/openapi.json`, (http) => http.json(buildOpenApiDocument(context.config.publicUrl)));
  registerAssets(app);

  registerAuthRoutes(app);
  registerBookingRoutes(app);
  registerCalendarFeedRoutes(app);
  registerClientRoutes(app);
  registerMeetingTypeRoutes(app);
  registerNotificationRoutes(app);
  registerOrganizationRoutes(app);
  registerPollRoutes(app);
  registerScheduleRoutes(app);
  registerSettingsRoutes(app);
  registerSharingRoutes(app);
  registerSlotRoutes(app);
  // Last, because `/:handle` matches every path that no route above does.
  registerProfilePages(app);
  return app;
}
