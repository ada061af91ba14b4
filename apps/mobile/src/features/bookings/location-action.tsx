import { isHttpUrl, type LocationKind, type MeetingLocation } from '@repo/contracts';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useDeviceServices } from '../../device/device-services';
import { Button } from '../../ui/button';
import type { IconComponent } from '../../ui/icon';
import { showToast } from '../../ui/toast';

export const LOCATION_ICONS: Record<LocationKind, IconComponent> = {
  video: Video,
  phone: Phone,
  in_person: MapPin,
  custom: Info,
};

function findLocationAction({ kind, value }: MeetingLocation): { label: string; url: string } | undefined {
  if (isHttpUrl(value)) return { label: kind === 'video' ? 'Join' : 'Open', url: value };
  if (kind === 'phone' && /\d/.test(value)) return { label: 'Call', url: `tel:${value.replace(/[^\d+,]/g, '')}` };
  if (kind !== 'in_person' || !value) return undefined;
  return { label: 'Map', url: (Platform.OS === 'ios' ? 'maps:?q=' : 'geo:0,0?q=') + encodeURIComponent(value) };
}

/** Join, Call or Map. Renders nothing for a location that cannot be opened. */
export function LocationAction({ location, hasIcon }: { location: MeetingLocation; hasIcon?: boolean }): ReactNode {
  const { openUrl } = useDeviceServices();
  const action = findLocationAction(location);
  if (!action) return null;
  return (
    <Button
      isCompact
      label={action.label}
      icon={hasIcon ? LOCATION_ICONS[location.kind] : undefined}
      onPress={() =>
        openUrl(action.url).catch(() => showToast({ kind: 'error', title: 'No app on this phone can open that' }))
      }
    />
  );
}
