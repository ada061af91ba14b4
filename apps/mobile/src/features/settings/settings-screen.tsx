import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useApi } from '../../api/api-context';
import { runIfOnline } from '../../api/online';
import { invalidateResources } from '../../api/query-client';
import { useDeviceServices } from '../../device/device-services';
import { Avatar } from '../../ui/avatar';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ScrollContent } from '../../ui/scroll-content';
import { TabScreen } from '../../ui/tab-screen';
import { useCurrentUser } from '../auth/current-user';
import { PushDeniedBanner } from '../notifications/push-denied-banner';
import { OrganizationRow } from '../organizations/organization-row';
import { PublicPageRow } from './public-page-row';
import { TimeZoneSection } from './time-zone-section';
import { useSignOutMutation } from './use-sign-out';

function SignOutRow(): ReactNode {
  const { confirmAction } = useDeviceServices();
  const signOut = useSignOutMutation();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message: 'This phone will stop getting notifications and forget its offline copy. People can still book you.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <ListRow
      icon={LogOut}
      title={signOut.isPending ? 'Signing out…' : 'Sign out'}
      trailing={null}
      disabled={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { displayName, email, profileUrl, hasPassword } = useCurrentUser();
  const { queryClient } = useApi();
  return (
    <TabScreen title="Settings">
      <ScrollContent onRefresh={() => invalidateResources(queryClient, ['currentUser', 'organization'])}>
        <PushDeniedBanner />
        <Card>
          <ListRow
            leading={<Avatar name={displayName} size={52} />}
            title={displayName}
            subtitle={email}
            isEmphasized
            accessibilityHint="Edits your profile"
            onPress={() => runIfOnline(() => router.push('/profile'))}
          />
          <PublicPageRow title="Your booking page" url={profileUrl} />
        </Card>
        <Card>
          <OrganizationRow />
          <ListRow icon={Bell} title="Notifications" onPress={() => router.push('/notifications')} />
        </Card>
        <TimeZoneSection />
        <Section title="Account">
          <Card>
            <ListRow
              icon={KeyRound}
              title={hasPassword ? 'Change password' : 'Set a password'}
              onPress={() => runIfOnline(() => router.push('/password'))}
            />
            <SignOutRow />
            <ListRow
              icon={Trash}
              color="danger"
              title="Delete account"
              onPress={() => runIfOnline(() => router.push('/delete-account'))}
            />
          </Card>
        </Section>
      </ScrollContent>
    </TabScreen>
  );
}
