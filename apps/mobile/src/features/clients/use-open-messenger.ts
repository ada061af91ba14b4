import MessageCircle from 'lucide-react-native/icons/message-circle';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useDeviceServices } from '../../device/device-services';
import type { IconComponent } from '../../ui/icon';
import { showToast } from '../../ui/toast';

export const MESSENGER_NAMES = ['whatsapp', 'viber'] as const;
export type Messenger = (typeof MESSENGER_NAMES)[number];

export const MESSENGERS: Record<Messenger, { label: string; icon: IconComponent }> = {
  whatsapp: { label: 'WhatsApp', icon: MessageCircle },
  viber: { label: 'Viber', icon: PhoneCall },
};

/** A custom scheme, unlike a wa.me link, fails to open when the app is not installed. */
function buildChatUrl(messenger: Messenger, phoneE164: string): string {
  return messenger === 'whatsapp'
    ? `whatsapp://send?phone=${phoneE164.replace('+', '')}`
    : `viber://chat?number=${encodeURIComponent(phoneE164)}`;
}

export function useOpenMessenger(): (messenger: Messenger, phoneE164: string) => Promise<void> {
  const { openUrl } = useDeviceServices();
  return (messenger, phoneE164) =>
    openUrl(buildChatUrl(messenger, phoneE164)).catch(() =>
      showToast({
        kind: 'error',
        title: `${MESSENGERS[messenger].label} is not installed`,
        message: 'Install it, or get in touch another way.',
      }),
    );
}
