import { useDeviceServices } from '../../device/device-services';
import { showToast } from '../../ui/toast';

interface ContactUrlOpeners {
  composeEmail: (email: string) => Promise<void>;
  callPhone: (phoneE164: string) => Promise<void>;
}

export function useOpenContactUrl(): ContactUrlOpeners {
  const { openUrl } = useDeviceServices();

  function openOrShowError(url: string, title: string): Promise<void> {
    return openUrl(url).catch(() => showToast({ kind: 'error', title }));
  }

  return {
    // The local part of an address may contain "?" and "&", which would start header fields.
    composeEmail: (email) =>
      openOrShowError(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`, 'No email app is set up'),
    callPhone: (phoneE164) => openOrShowError(`tel:${phoneE164}`, 'This device can’t make calls'),
  };
}
