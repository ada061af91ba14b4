import { useDeviceServices } from '../../device/device-services';
import { showToast } from '../../ui/toast';

export function formatDisplayUrl(url: string): string {
  return url.replace(/^https?:\/\//, '');
}

export function useCopyLink(): (url: string) => Promise<void> {
  const { copyText, triggerHaptic } = useDeviceServices();
  return async (url) => {
    await copyText(url);
    triggerHaptic('success');
    showToast({ title: 'Link copied' });
  };
}
