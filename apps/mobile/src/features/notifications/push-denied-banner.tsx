import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useDeviceServices } from '../../device/device-services';
import { Banner } from '../../ui/banner';
import { usePushPermission } from './push-permission';

export function PushDeniedBanner(): ReactNode {
  const { openSystemSettings } = useDeviceServices();
  if (usePushPermission() !== 'denied') return null;
  return (
    <Banner
      icon={BellOff}
      message="Notifications are off"
      action={{ label: 'Open Settings', onPress: () => void openSystemSettings() }}
    />
  );
}
