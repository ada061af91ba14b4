import { focusManager, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useDeviceServices } from '../../../device/device-services';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { QueryView } from '../../../ui/query-view';
import { ScrollContent } from '../../../ui/scroll-content';
import { ListSkeleton } from '../../../ui/skeleton';
import { ModalScreen } from '../../../ui/stack-screen';
import { ContactPicker } from './contact-picker';
import { ImportStatus } from './import-status';
import { useContactImport } from './use-contact-import';

const MANUAL_ENTRY_ACTION = { label: 'Add a client manually', onPress: () => router.replace('/clients/new') };

function PermissionDeniedState({ onReturnFromSettings }: { onReturnFromSettings: () => void }): ReactNode {
  const { openSystemSettings } = useDeviceServices();

  // Only the next focus counts: on Android each permission request causes another focus event.
  function openSettings(): void {
    const unsubscribe = focusManager.subscribe((isFocused) => {
      if (!isFocused) return;
      unsubscribe();
      onReturnFromSettings();
    });
    void openSystemSettings();
  }

  return (
    <EmptyState
      icon={Lock}
      title="No access to contacts"
      message="Allow access in Settings to pick people from your contacts. Only the ones you pick leave your phone."
      action={{ label: 'Open Settings', onPress: openSettings }}
    >
      <Button variant="secondary" {...MANUAL_ENTRY_ACTION} />
    </EmptyState>
  );
}

export function ImportContactsScreen(): ReactNode {
  const { readContacts } = useDeviceServices();
  const query = useQuery({
    queryKey: ['deviceContacts'],
    queryFn: readContacts,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  const { progress, importContacts } = useContactImport();

  if (progress)
    return (
      <ImportStatus progress={progress} onRetry={() => void importContacts(progress.selection, progress.report)} />
    );
  if (Array.isArray(query.data) && query.data.length > 0)
    return <ContactPicker contacts={query.data} onImport={(selection) => void importContacts(selection)} />;
  return (
    <ModalScreen title="Import contacts">
      <ScrollContent>
        <QueryView isInline query={query} skeleton={<ListSkeleton leading="avatar" rowCounts={[6]} />}>
          {(contacts) =>
            contacts === 'denied' ? (
              <PermissionDeniedState onReturnFromSettings={() => void query.refetch()} />
            ) : (
              <EmptyState
                icon={BookUser}
                title="No contacts found"
                message="This phone has no contacts, or none are shared with the app."
                action={MANUAL_ENTRY_ACTION}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </ModalScreen>
  );
}
