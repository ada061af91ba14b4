import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { addCalendarFeed } from './add-calendar-feed';
import { listCalendarFeeds } from './list-calendar-feeds';
import { removeCalendarFeed } from './remove-calendar-feed';
import { syncCalendarFeed } from './sync-calendar-feed';

export function registerCalendarFeedRoutes(app: App): void {
  registerRoute(app, endpoints.listCalendarFeeds, listCalendarFeeds);
  registerRoute(app, endpoints.addCalendarFeed, (context, { body }) => addCalendarFeed(context, body));
  registerRoute(app, endpoints.syncCalendarFeed, (context, { params }) => syncCalendarFeed(context, params.id));
  registerRoute(app, endpoints.removeCalendarFeed, (context, { params }) => removeCalendarFeed(context, params.id));
}
