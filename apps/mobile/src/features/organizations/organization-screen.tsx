import { isAdminRole, type Organization } from '@repo/contracts';
import { formatCount } from '@repo/time';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../api/online';
import { Button, TextButton } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { ScrollContent } from '../../ui/scroll-content';
import { ListSkeleton } from '../../ui/skeleton';
import { StackScreen } from '../../ui/stack-screen';
import { Text } from '../../ui/text';
import { useCurrentUser } from '../auth/current-user';
import { PublicPageRow } from '../settings/public-page-row';
import { ExitSection } from './exit-section';
import { MembersSection } from './members-section';
import { NoOrganizationScreen } from './no-organization-screen';
import { ROLE_PHRASES } from './organization-labels';
import { useOrganizationQuery, useReceivedInvitationsQuery } from './queries';
import { ReceivedInvitationCard } from './received-invitation-card';
import { SentInvitationRow } from './sent-invitation-row';

const MAX_LARGE_TITLE_LENGTH = 24;

function OrganizationDetails({ organization }: { organization: Organization }): ReactNode {
  const { name, role, members, invitations, profileUrl } = organization;
  const receivedInvitations = useReceivedInvitationsQuery().data?.items;
  return (
    <>
      <Column gap="xs">
        <Text role="heading" size={name.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}>
          {name}
        </Text>
        <Text color="textMuted">{`${formatCount(members.length, 'member')} · you are ${ROLE_PHRASES[role]}`}</Text>
      </Column>
      {isAdminRole(role) && (
        <Button
          label="Invite teammates"
          icon={UserPlus}
          onPress={() => runIfOnline(() => router.push('/organization/invite'))}
        />
      )}
      {receivedInvitations?.map((invitation) => (
        <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <MembersSection organization={organization} />
      {invitations.length > 0 && (
        <Section title="Invited">
          <Card>
            {invitations.map((invitation) => (
              <SentInvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </Card>
        </Section>
      )}
      <Section title="Public link">
        <Card>
          <PublicPageRow title="Team booking page" url={profileUrl} />
        </Card>
      </Section>
      <ExitSection organization={organization} />
    </>
  );
}

function RosterScreen(): ReactNode {
  const query = useOrganizationQuery();
  return (
    <StackScreen
      savedAt={query.dataUpdatedAt}
      actions={
        isAdminRole(query.data?.role) && (
          <TextButton label="Edit" onPress={() => runIfOnline(() => router.push('/organization/edit'))} />
        )
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <QueryView query={query} isInline skeleton={<ListSkeleton leading="avatar" rowCounts={[4, 1]} />}>
          {(organization) => <OrganizationDetails organization={organization} />}
        </QueryView>
      </ScrollContent>
    </StackScreen>
  );
}

export function OrganizationScreen(): ReactNode {
  return useCurrentUser().organization ? <RosterScreen /> : <NoOrganizationScreen />;
}
