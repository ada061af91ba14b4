import { endpoints } from '@repo/contracts';
import type { App } from '../../http/app';
import { registerRoute } from '../../http/register-route';
import { changePassword } from './change-password';
import { deleteAccount } from './delete-account';
import { updateNotificationSettings } from './update-notification-settings';
import { updateProfile } from './update-profile';

export function registerSettingsRoutes(app: App): void {
  registerRoute(app, endpoints.updateProfile, (context, { body }) => updateProfile(context, body));
  registerRoute(app, endpoints.updateNotificationSettings, (context, { body }) =>
    updateNotificationSettings(context, body),
  );
  registerRoute(app, endpoints.changePassword, (context, { body }) => changePassword(context, body));
  registerRoute(app, endpoints.deleteAccount, (context, { query }) =>
    deleteAccount(context, query.reassignToId ?? null),
  );
}
