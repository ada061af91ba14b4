import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Crown from 'lucide-react-native/icons/crown';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { ScrollContent } from '../../ui/scroll-content';
import { StackScreen } from '../../ui/stack-screen';
import { useCurrentUser } from '../auth/current-user';
import { RemovalScreen } from '../organizations/removal/removal-screen';
import { useDeleteAccountMutation } from './queries';

const TITLE = 'Delete account';

function OwnerNotice({ organizationName }: { organizationName: string }): ReactNode {
  return (
    <StackScreen title={TITLE}>
      <ScrollContent>
        <EmptyState
          icon={Crown}
          title="You own an organization"
          message={`Make a teammate the owner of ${organizationName}, or delete it. Then you can delete your account.`}
          action={{ label: 'Go to organization', onPress: () => router.push('/organization') }}
        />
      </ScrollContent>
    </StackScreen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { id, email, organization } = useCurrentUser();
  const deleteAccount = useDeleteAccountMutation();
  if (organization?.role === 'owner') return <OwnerNotice organizationName={organization.name} />;
  return (
    <RemovalScreen
      userId={id}
      title={TITLE}
      heading="This can’t be undone"
      description={
        organization
          ? `You’ll also leave ${organization.name}. Its records stay there, and its history will show “Former member”.`
          : `You’re deleting the account ${email}.`
      }
      confirmation={{
        title: 'Delete your account for good?',
        message: 'Your personal data is erased, and your upcoming personal meetings are cancelled with an email.',
        confirmLabel: 'Delete my account',
      }}
      isPending={deleteAccount.isPending}
      onConfirm={(reassignToId) => deleteAccount.mutate({ query: { reassignToId: reassignToId ?? undefined } })}
    >
      <Card>
        <ListRow
          icon={CalendarX}
          title="Your meetings are cancelled"
          subtitle="Everyone in an upcoming personal meeting gets an email."
        />
        <ListRow icon={Link2Off} title="Your links stop working" subtitle="Your booking page and QR codes too." />
        <ListRow
          icon={Trash}
          title="Your data is erased"
          subtitle="Personal meeting types, bookings, clients, schedules and calendars."
        />
      </Card>
    </RemovalScreen>
  );
}
