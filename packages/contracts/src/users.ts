import * as v from 'valibot';

export const roleSchema = v.picklist(['owner', 'admin', 'member']);
export type Role = v.InferOutput<typeof roleSchema>;

export const notificationSettingsSchema = v.object({
  bookingCreated: v.boolean(),
  bookingCancelled: v.boolean(),
  bookingRescheduled: v.boolean(),
  bookingReminder: v.boolean(),
  pollVoted: v.boolean(),
  inviteAccepted: v.boolean(),
});
export type NotificationSettings = v.InferOutput<typeof notificationSettingsSchema>;

export const userSchema = v.object({
  id: v.string(),
  email: v.string(),
  displayName: v.string(),
  timeZone: v.string(),
  /** Formats the times in the user's emails and pushes. The app keeps it equal to the device's setting. */
  uses24HourClock: v.boolean(),
  handle: v.string(),
  profileUrl: v.string(),
  hasPassword: v.boolean(),
  notificationSettings: notificationSettingsSchema,
  organization: v.nullable(v.object({ id: v.string(), name: v.string(), profileUrl: v.string(), role: roleSchema })),
});
export type User = v.InferOutput<typeof userSchema>;

export const hostSchema = v.object({ id: v.string(), displayName: v.string() });
export type Host = v.InferOutput<typeof hostSchema>;

export function isAdminRole(role: Role | undefined): boolean {
  return role === 'owner' || role === 'admin';
}
