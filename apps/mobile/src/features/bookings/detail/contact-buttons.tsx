import type { Participant } from '@repo/contracts';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../../../ui/button';
import { showToast } from '../../../ui/toast';
import { useOpenContactUrl } from '../../clients/use-open-contact-url';
import { openClientEditor } from '../../clients/navigation';
import { MESSENGER_NAMES, MESSENGERS, useOpenMessenger } from '../../clients/use-open-messenger';
import { getFirstName } from '../participant-labels';

interface ContactButtonsProps {
  participant: Participant;
  canEditClient: boolean;
}

export function ContactButtons({ participant, canEditClient }: ContactButtonsProps): ReactNode {
  const { clientId, name, email, phoneE164 } = participant;
  const { composeEmail } = useOpenContactUrl();
  const openMessenger = useOpenMessenger();

  function offerToAddPhone(): void {
    showToast({
      kind: 'error',
      title: `No phone number for ${getFirstName(name)}`,
      action: canEditClient ? { label: 'Add number', onPress: () => openClientEditor(clientId) } : undefined,
    });
  }

  return (
    <>
      {MESSENGER_NAMES.map((messenger) => (
        <Button
          key={messenger}
          isCompact
          variant="secondary"
          {...MESSENGERS[messenger]}
          onPress={() => (phoneE164 ? openMessenger(messenger, phoneE164) : offerToAddPhone())}
        />
      ))}
      {email && <IconButton variant="filled" icon={Mail} label={`Email ${name}`} onPress={() => composeEmail(email)} />}
    </>
  );
}
