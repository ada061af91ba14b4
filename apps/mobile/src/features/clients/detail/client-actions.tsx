import type { ClientSummary } from '@repo/contracts';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import { ActionTile } from '../../../ui/action-tile';
import { Row } from '../../../ui/layout';
import { showToast } from '../../../ui/toast';
import { openClientEditor } from '../navigation';
import { MESSENGER_NAMES, MESSENGERS, useOpenMessenger } from '../use-open-messenger';
import { useOpenContactUrl } from '../use-open-contact-url';

export function ClientActions({ client: { id, email, phoneE164 } }: { client: ClientSummary }): ReactNode {
  const openMessenger = useOpenMessenger();
  const { composeEmail } = useOpenContactUrl();

  function offerEditor(title: string, label: string): void {
    showToast({ kind: 'error', title, action: { label, onPress: () => openClientEditor(id) } });
  }

  return (
    <Row gap="sm">
      {MESSENGER_NAMES.map((messenger) => (
        <ActionTile
          key={messenger}
          {...MESSENGERS[messenger]}
          onPress={() =>
            phoneE164 ? openMessenger(messenger, phoneE164) : offerEditor('No phone number yet', 'Add number')
          }
        />
      ))}
      <ActionTile
        label="Email"
        icon={Mail}
        onPress={() => (email ? composeEmail(email) : offerEditor('No email address yet', 'Add email'))}
      />
      <ActionTile
        label="Book"
        icon={CalendarPlus}
        onPress={() => runIfOnline(() => router.push(`/bookings/new?clientId=${id}`))}
      />
    </Row>
  );
}
