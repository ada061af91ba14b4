import type { ClientSummary, ShareEmailInput } from '@repo/contracts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ClientPickerSheet } from '../clients/client-picker-sheet';
import type { ShareEmailFormValues } from './share-email-form';

/** Edits the form's `clientIds`. Only clients with an email address can be picked. */
export function ClientRecipients({
  control,
}: {
  control: Control<ShareEmailFormValues, unknown, ShareEmailInput>;
}): ReactNode {
  const { field, fieldState } = useController({ control, name: 'clientIds', rules: { deps: ['emails'] } });
  const [clients, setClients] = useState<ClientSummary[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeClients(nextClients: ClientSummary[]): void {
    setClients(nextClients);
    field.onChange(nextClients.map(({ id }) => id));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <Card>
        {clients.map((client) => (
          <ListRow
            key={client.id}
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={client.email ?? undefined}
            trailing={
              <IconButton
                variant="muted"
                icon={X}
                label={`Remove ${client.name}`}
                onPress={() => changeClients(clients.filter(({ id }) => id !== client.id))}
              />
            }
          />
        ))}
        <ListRow
          icon={UserPlus}
          title="Add a client"
          color="accent"
          error={fieldState.error?.message}
          onPress={openPicker}
        />
      </Card>
      {isPickerOpen && (
        <ClientPickerSheet
          title="Clients with an email address"
          isEligible={({ id, email }) => email !== null && !field.value.includes(id)}
          onSelect={(client) => changeClients([...clients, client])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
