import { endpoints, type Organization } from '@repo/contracts';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../api/online';
import { useDeviceServices } from '../../device/device-services';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { showToast } from '../../ui/toast';
import { describeCompletion } from './organization-labels';
import { useExitMutation } from './queries';

function DeletionRow({ name }: { name: string }): ReactNode {
  const { confirmAction } = useDeviceServices();
  const deleteOrganization = useExitMutation(endpoints.deleteOrganization);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message:
        'The team and its page are removed for everyone. Meeting types and clients become personal to whoever owns them, and bookings stay with their hosts.',
      confirmLabel: 'Delete organization',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // This row unmounts on success, which would drop a callback of mutate(). The mutation shows its own error.
    const completion = await deleteOrganization.mutateAsync({}).catch(() => undefined);
    if (completion) showToast({ title: `${name} was deleted`, message: describeCompletion(completion) });
  }

  return (
    <ListRow
      icon={Trash}
      color="danger"
      title={deleteOrganization.isPending ? 'Deleting…' : 'Delete organization'}
      disabled={deleteOrganization.isPending}
      onPress={() => runIfOnline(confirmDeletion)}
    />
  );
}

export function ExitSection({ organization: { name, role, members } }: { organization: Organization }): ReactNode {
  const isOwner = role === 'owner';
  return (
    <Section
      title={isOwner ? 'Ownership' : 'Membership'}
      footer={
        isOwner && members.length > 1 ? 'To leave instead, tap a teammate and make them the owner first.' : undefined
      }
    >
      <Card>
        {isOwner ? (
          <DeletionRow name={name} />
        ) : (
          <ListRow
            icon={LogOut}
            color="danger"
            title="Leave organization"
            onPress={() => runIfOnline(() => router.push('/organization/leave'))}
          />
        )}
      </Card>
    </Section>
  );
}
