import * as v from 'valibot';
import { newPasswordSchema, passwordSchema } from './auth';
import type { Endpoint } from './endpoint';
import { nameSchema, slugSchema, timeZoneSchema } from './fields';
import { notificationSettingsSchema, userSchema } from './users';

export const profileFieldsSchema = v.object({ displayName: nameSchema, handle: slugSchema, timeZone: timeZoneSchema });
export type ProfileFields = v.InferOutput<typeof profileFieldsSchema>;

const profileChangesSchema = v.partial(v.object({ ...profileFieldsSchema.entries, uses24HourClock: v.boolean() }));
export type ProfileChanges = v.InferOutput<typeof profileChangesSchema>;

export const passwordChangeSchema = v.object({
  /** Required when the account has a password. */
  currentPassword: v.optional(passwordSchema, ''),
  newPassword: newPasswordSchema,
});
export type PasswordChange = v.InferOutput<typeof passwordChangeSchema>;

export const settingsEndpoints = {
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the display name, the handle, or the time zone and clock in which times are shown',
    body: profileChangesSchema,
    response: userSchema,
  },
  updateNotificationSettings: {
    method: 'PATCH',
    path: '/me/notification-settings',
    summary: 'Enable or disable types of push',
    body: v.partial(notificationSettingsSchema),
    response: userSchema,
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    summary: 'Set or change the password and end the other sessions',
    body: passwordChangeSchema,
    response: userSchema,
  },
} as const satisfies Record<string, Endpoint>;
