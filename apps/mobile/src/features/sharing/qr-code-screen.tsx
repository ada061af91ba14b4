import { createSlug } from '@repo/contracts';
import Download from 'lucide-react-native/icons/download';
import ImageOff from 'lucide-react-native/icons/image-off';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type Svg from 'react-native-svg';
import { useDeviceServices } from '../../device/device-services';
import { Avatar } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { ModalScreen } from '../../ui/stack-screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useCurrentUser } from '../auth/current-user';
import { isOwnPublicUrl } from './public-url';
import { exportPng, QrCode } from './qr-code';
import { useExclusiveAction } from './use-exclusive-action';

const MAX_CODE_SIZE = 340;
/** Below this window height, the heading shrinks so that the whole code stays in view. */
const COMPACT_HEIGHT_THRESHOLD = 700;

interface QrCodeParams {
  url?: string;
  title?: string;
  subtitle?: string;
  /** Defaults to the signed-in user's name. */
  avatarName?: string;
}

function LinkQrCode({
  url,
  title = 'Book a meeting',
  subtitle,
  avatarName,
}: QrCodeParams & { url: string }): ReactNode {
  const { displayName } = useCurrentUser();
  const { savePngToPhotos, sharePng, openSystemSettings, triggerHaptic } = useDeviceServices();
  const { pendingLabel, runAction } = useExclusiveAction();
  const [isPhotoAccessDenied, setIsPhotoAccessDenied] = useState(false);
  const svgRef = useRef<Svg>(null);
  const { width, height } = useWindowDimensions();
  const isCompact = height < COMPACT_HEIGHT_THRESHOLD;
  const fileName = `${createSlug(title) || 'booking'}-qr-code.png`;

  async function saveImage(): Promise<void> {
    const result = await savePngToPhotos(await exportPng(svgRef.current), fileName);
    setIsPhotoAccessDenied(result === 'denied');
    if (result === 'denied') return;
    triggerHaptic('success');
    showToast({ title: 'Saved to your photos' });
  }

  async function shareImage(): Promise<void> {
    await sharePng(await exportPng(svgRef.current), fileName);
  }

  const bottomBar = (
    <>
      {isPhotoAccessDenied && (
        <Banner
          icon={ImageOff}
          message="Allow adding photos to save this code."
          action={{ label: 'Open Settings', onPress: () => void openSystemSettings() }}
        />
      )}
      <Row gap="sm">
        <Button
          label="Save"
          variant="secondary"
          icon={Download}
          isLoading={pendingLabel === 'Save'}
          style={styles.button}
          onPress={() => runAction({ label: 'Save', failureTitle: 'QR code not saved' }, saveImage)}
        />
        <Button
          label="Share"
          icon={Share}
          isLoading={pendingLabel === 'Share'}
          style={styles.button}
          onPress={() => runAction({ label: 'Share', failureTitle: 'QR code not shared' }, shareImage)}
        />
      </Row>
    </>
  );

  return (
    <ModalScreen closeLabel="Close" bottomBar={bottomBar}>
      <ScrollView contentContainerStyle={styles.content}>
        {!isCompact && <Avatar name={avatarName ?? displayName} size={56} />}
        <Column gap="xs" style={styles.heading}>
          <Text role="heading" size="title" isCentered numberOfLines={isCompact ? 2 : 3}>
            {title}
          </Text>
          {subtitle ? (
            <Text color="textMuted" isCentered numberOfLines={isCompact ? 1 : 2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <QrCode ref={svgRef} text={url} size={Math.min(MAX_CODE_SIZE, width - 2 * SPACING.xl, 0.4 * height)} />
        <Text color="textMuted">Scan to pick a time</Text>
      </ScrollView>
    </ModalScreen>
  );
}

/** A deep link can open this screen with any parameters, so it draws only links to the server's own pages. */
export function QrCodeScreen({ url = '', ...texts }: QrCodeParams): ReactNode {
  const { profileUrl } = useCurrentUser();
  if (isOwnPublicUrl(url, profileUrl)) return <LinkQrCode url={url} {...texts} />;
  return (
    <ModalScreen closeLabel="Close">
      <EmptyState
        icon={QrCodeIcon}
        title="No QR code for this link"
        message="It isn’t a booking link. Open a meeting type and share it from there."
      />
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg },
  heading: { alignSelf: 'stretch' },
  button: { flex: 1 },
});
