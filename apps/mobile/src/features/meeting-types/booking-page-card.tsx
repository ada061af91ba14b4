import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useCurrentUser } from '../auth/current-user';
import { formatDisplayUrl, useCopyLink } from '../sharing/use-copy-link';

const MIN_WIDTH_FOR_AVATAR = 360;

export function BookingPageCard(): ReactNode {
  const { displayName, profileUrl } = useCurrentUser();
  const copyLink = useCopyLink();
  const { width, fontScale } = useWindowDimensions();

  function openQrCode(): void {
    router.push({ pathname: '/qr-code', params: { url: profileUrl, title: displayName, subtitle: 'Booking page' } });
  }

  return (
    <Card isPadded>
      <Row gap="md">
        {width / fontScale >= MIN_WIDTH_FOR_AVATAR && <Avatar name={displayName} />}
        <Column isFlexible>
          <Text weight="semibold">Your booking page</Text>
          <Text size="small" color="textMuted" numberOfLines={1} ellipsizeMode="head">
            {formatDisplayUrl(profileUrl)}
          </Text>
        </Column>
        <Row gap="sm">
          <IconButton
            variant="filled"
            icon={Copy}
            label="Copy link to your booking page"
            onPress={() => copyLink(profileUrl)}
          />
          <IconButton variant="filled" icon={QrCode} label="QR code of your booking page" onPress={openQrCode} />
        </Row>
      </Row>
    </Card>
  );
}
