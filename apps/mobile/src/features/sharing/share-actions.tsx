import type { MeetingType, ShareLink, ShareSelection } from '@repo/contracts';
import { formatDuration } from '@repo/time';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { runIfOnline } from '../../api/online';
import { useDeviceServices } from '../../device/device-services';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import { useCreateShareLinkMutation } from './queries';
import { useCopyLink } from './use-copy-link';
import { useExclusiveAction } from './use-exclusive-action';

interface ShareActionsProps {
  meetingType: MeetingType;
  selection: ShareSelection;
  disabled: boolean;
}

export function ShareActions({ meetingType, selection, disabled }: ShareActionsProps): ReactNode {
  const { id, name, hosts, durationMin } = meetingType;
  const { getLocale, shareUrl, shareRemotePdf } = useDeviceServices();
  const copyLink = useCopyLink();
  const createShareLink = useCreateShareLinkMutation();
  const { pendingLabel, runAction } = useExclusiveAction();

  /** Returns the props of a button that creates the share link and passes it to `deliverLink`. */
  function buildLinkButtonProps(
    label: string,
    failureTitle: string,
    deliverLink: (link: ShareLink) => unknown,
  ): ComponentProps<typeof Button> {
    async function createAndDeliverLink(): Promise<void> {
      const body = { ...selection, uses24HourClock: getLocale().uses24HourClock };
      await deliverLink(await createShareLink.mutateAsync({ params: { id }, body }));
    }
    return {
      label,
      disabled,
      isLoading: pendingLabel === label,
      style: styles.button,
      onPress: () => runAction({ label, failureTitle }, createAndDeliverLink),
    };
  }

  function openQrCode({ url }: ShareLink): void {
    const hostNames = hosts.map(({ displayName }) => displayName).join(', ');
    const subtitle = `${formatDuration(durationMin)} with ${hostNames}`;
    router.push({ pathname: '/qr-code', params: { url, title: name, subtitle, avatarName: hosts[0]?.displayName } });
  }

  function openEmailForm(): void {
    router.push({ pathname: '/share-email', params: { meetingTypeId: id, ...selection } });
  }

  return (
    <>
      <Row gap="sm" isWrapping>
        <Button icon={Copy} {...buildLinkButtonProps('Copy link', 'Link not copied', ({ url }) => copyLink(url))} />
        <Button icon={Share} {...buildLinkButtonProps('Share link', 'Link not shared', ({ url }) => shareUrl(url))} />
      </Row>
      <Row gap="sm" isWrapping>
        <Button variant="secondary" icon={QrCode} {...buildLinkButtonProps('QR code', 'No QR code', openQrCode)} />
        <Button
          variant="secondary"
          icon={Mail}
          label="Email"
          disabled={disabled}
          style={styles.button}
          onPress={() => runIfOnline(openEmailForm)}
        />
        <Button
          variant="secondary"
          icon={FileText}
          {...buildLinkButtonProps('PDF', 'Couldn’t get the PDF', (link) =>
            shareRemotePdf(link.pdfUrl, link.pdfFileName),
          )}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
