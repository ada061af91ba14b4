import type { NotificationSettings } from '@repo/contracts';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../api/online';
import { Card, Section } from '../../ui/card';
import { SwitchRow } from '../../ui/list-row';
import { ScrollContent } from '../../ui/scroll-content';
import { StackScreen } from '../../ui/stack-screen';
import { useCurrentUser } from '../auth/current-user';
import { useUpdateNotificationSettingsMutation } from '../settings/queries';
import { PushDeniedBanner } from './push-denied-banner';
import { usePushPermissionRequest } from './push-permission';

interface NotificationRowProps {
  name: keyof NotificationSettings;
  label: string;
  subtitle: string;
}

/** Shows the requested value while it is being saved, and the stored value again after a failure. */
function NotificationRow({ name, ...texts }: NotificationRowProps): ReactNode {
  const { notificationSettings } = useCurrentUser();
  const { mutate, isPending, variables } = useUpdateNotificationSettingsMutation();
  const pendingValue = isPending ? variables.body[name] : undefined;
  return (
    <SwitchRow
      {...texts}
      value={pendingValue ?? notificationSettings[name]}
      onChange={(isEnabled) => runIfOnline(() => mutate({ body: { [name]: isEnabled } }))}
    />
  );
}

export function NotificationsScreen(): ReactNode {
  usePushPermissionRequest(true);
  return (
    <StackScreen title="Notifications">
      <ScrollContent>
        <PushDeniedBanner />
        <Section title="Bookings">
          <Card>
            <NotificationRow name="bookingCreated" label="New bookings" subtitle="Someone books time with you" />
            <NotificationRow name="bookingRescheduled" label="Reschedules" subtitle="A meeting moves to another time" />
            <NotificationRow name="bookingCancelled" label="Cancellations" subtitle="A meeting is called off" />
            <NotificationRow name="bookingReminder" label="Reminders" subtitle="10 minutes before a meeting" />
          </Card>
        </Section>
        <Section
          title="Polls and team"
          footer="These apply to every phone you’re signed in on. You’re never notified about your own changes."
        >
          <Card>
            <NotificationRow name="pollVoted" label="Poll votes" subtitle="Someone votes in your poll" />
            <NotificationRow name="inviteAccepted" label="New teammates" subtitle="An invitation is accepted" />
          </Card>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
