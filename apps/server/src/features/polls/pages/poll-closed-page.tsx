import type { PropsWithChildren } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { MessagePage } from '../../../pages/message-page';
import type { Profile } from '../../auth/profiles';
import type { PollMeetingType } from '../load-poll';

export function PollClosedPage({
  meetingType: { name, poll },
  profile,
  children,
}: PropsWithChildren<{ meetingType: PollMeetingType; profile: Profile }>): JSX.Element {
  const message = poll.confirmation
    ? `${profile.name} chose a time for “${name}”. Everyone who voted was told by email.`
    : `Voting for “${name}” has ended. If ${profile.name} chooses a time, everyone who voted gets an email.`;
  return (
    <MessagePage icon="listChecks" tone="neutral" title="This poll is closed" message={message}>
      {children}
    </MessagePage>
  );
}
