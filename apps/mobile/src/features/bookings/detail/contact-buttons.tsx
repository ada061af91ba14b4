import type { Participant } from '@repo/contracts';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import { useDeviceServices } from '../../../device/device-services';
import { Button, IconButton } from '../../../ui/button';
import { showToast } from '../../../ui/toast';
import { MESSENGER_NAMES, MESSENGERS, useOpenMessenger, type Messenger } from '../../clients/use-open-messenger';
import { getFirstName } from '../participant-labels';

interface ContactButtonsProps {
  participant: Participant;
  canEditClient: boolean;
}

export function ContactButtons({ participant, canEditClient }: ContactButtonsProps): ReactNode {
  const { clientId, name, email, phoneE164 } = participant;
  const { confirmAction, openUrl } = useDeviceServices();
  const openMessenger = useOpenMessenger();

  async function openChat(messenger: Messenger): Promise<void> {
    if (phoneE164) return openMessenger(messenger, phoneE164);
    const title = `No phone number for ${getFirstName(name)}`;
    if (!canEditClient) return showToast({ kind: 'error', title, message: 'They’re not in your client list.' });
    const message = `${MESSENGERS[messenger].label} needs one to open a chat.`;
    if (await confirmAction({ title, message, confirmLabel: 'Add number' }))
      runIfOnline(() => router.push(`/clients/${clientId}/edit`));
  }

  function composeEmail(address: string): void {
    openUrl(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`).catch(() =>
      showToast({ kind: 'error', title: 'No email app is set up', message: address }),
    );
  }

  return (
    <>
      {MESSENGER_NAMES.map((messenger) => (
        <Button
          key={messenger}
          isCompact
          variant="secondary"
          {...MESSENGERS[messenger]}
          onPress={() => openChat(messenger)}
        />
      ))}
      {email && <IconButton variant="filled" icon={Mail} label={`Email ${name}`} onPress={() => composeEmail(email)} />}
    </>
  );
}
