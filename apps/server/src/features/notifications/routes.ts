import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { registerPushToken, removePushToken } from './push-tokens';

export function registerNotificationRoutes(app: App): void {
  registerRoute(app, endpoints.registerPushToken, (context, { body }) => registerPushToken(context, body.token));
  registerRoute(app, endpoints.removePushToken, removePushToken);
}
