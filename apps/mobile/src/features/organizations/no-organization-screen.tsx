import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../api/online';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { ScrollContent } from '../../ui/scroll-content';
import { ListSkeleton } from '../../ui/skeleton';
import { StackScreen } from '../../ui/stack-screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useCurrentUser } from '../auth/current-user';
import { useReceivedInvitationsQuery } from './queries';
import { ReceivedInvitationCard } from './received-invitation-card';

function openCreationForm(): void {
  runIfOnline(() => router.push('/organization/new'));
}

function CreationPrompt(): ReactNode {
  const { email } = useCurrentUser();
  return (
    <EmptyState
      icon={Users}
      title="Schedule as a team"
      message="Invite teammates, host meetings together and share one booking page."
      action={{ label: 'Create organization', onPress: openCreationForm }}
    >
      <Text size="small" color="textMuted" isCentered style={{ marginTop: SPACING.md }}>
        Joining a team? Ask an admin to invite {email}.
      </Text>
    </EmptyState>
  );
}

export function NoOrganizationScreen(): ReactNode {
  const query = useReceivedInvitationsQuery();
  return (
    <StackScreen title="Organization" savedAt={query.dataUpdatedAt}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} isInline skeleton={<ListSkeleton leading="avatar" rowCounts={[2]} />}>
          {({ items }) =>
            items.length === 0 ? (
              <CreationPrompt />
            ) : (
              <>
                {items.map((invitation) => (
                  <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
                ))}
                <Button label="Create my own organization" variant="plain" onPress={openCreationForm} />
              </>
            )
          }
        </QueryView>
      </ScrollContent>
    </StackScreen>
  );
}
