import { formatCount } from '@repo/time';
import { router, useFocusEffect } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useCallback, type ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { useCurrentUser } from '../auth/current-user';
import { ROLE_LABELS } from './organization-labels';
import { useReceivedInvitationsQuery } from './queries';

export function OrganizationRow(): ReactNode {
  const { organization } = useCurrentUser();
  const { data, refetch } = useReceivedInvitationsQuery();
  // A tab stays mounted, so it refetches on focus.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const badgeLabel = data?.items.length ? formatCount(data.items.length, 'invitation') : undefined;
  const subtitle = organization ? `${organization.name} · ${ROLE_LABELS[organization.role]}` : 'Schedule as a team';
  return (
    <ListRow
      icon={Users}
      title="Organization"
      subtitle={subtitle}
      aria-label={`Organization, ${badgeLabel ?? subtitle}`}
      trailing={badgeLabel && <Badge label={badgeLabel} tone="accent" />}
      onPress={() => router.push('/organization')}
    />
  );
}
