import { isAdminRole, type Organization } from '@repo/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useCurrentUser } from '../auth/current-user';
import { ROLE_LABELS } from './organization-labels';

export function MembersSection({ organization }: { organization: Organization }): ReactNode {
  const user = useCurrentUser();
  return (
    <Section title="Members" footer="Admins see all of the team’s bookings and clients. Members see their own.">
      <Card>
        {organization.members.map(({ id, displayName, email, role }) => {
          const canManage = isAdminRole(organization.role) && role !== 'owner';
          return (
            <ListRow
              key={id}
              leading={<Avatar name={displayName} />}
              title={id === user.id ? `${displayName} (you)` : displayName}
              subtitle={email}
              isEmphasized
              aria-label={`${displayName}, ${ROLE_LABELS[role]}, ${email}`}
              trailing={<Badge label={ROLE_LABELS[role]} tone={role === 'owner' ? 'accent' : 'neutral'} />}
              onPress={canManage ? () => router.push(`/organization/members/${id}`) : undefined}
            />
          );
        })}
      </Card>
    </Section>
  );
}
