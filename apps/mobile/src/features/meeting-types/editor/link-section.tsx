import { createSlug, type MeetingType } from '@repo/contracts';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { runIfOnline } from '../../../api/online';
import { useDeviceServices } from '../../../device/device-services';
import { Card, Section } from '../../../ui/card';
import { FormSwitchRow, FormTextField } from '../../../ui/form-fields';
import { ListRow } from '../../../ui/list-row';
import { URL_INPUT_PROPS } from '../../../ui/text-field';
import { showToast } from '../../../ui/toast';
import { useCurrentUser } from '../../auth/current-user';
import { formatDisplayUrl, useCopyLink } from '../../sharing/use-copy-link';
import { useRegenerateLinkMutation } from '../queries';
import type { EditorSectionProps } from './meeting-type-form';

function RegenerateLinkRow({ meetingType: { id } }: { meetingType: MeetingType }): ReactNode {
  const { confirmAction } = useDeviceServices();
  const { mutate, isPending } = useRegenerateLinkMutation();
  const copyLink = useCopyLink();

  function showNewLinkToast({ url }: MeetingType): void {
    showToast({ title: 'New link ready', action: { label: 'Copy link', onPress: () => void copyLink(url) } });
  }

  async function regenerateLink(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Regenerate the secret link?',
      message: 'The old link stops working, and so do the QR codes, emails and PDFs you shared. Bookings stay.',
      confirmLabel: 'Regenerate',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ params: { id } }, { onSuccess: showNewLinkToast });
  }

  return (
    <ListRow
      icon={RefreshCw}
      color="accent"
      title="Regenerate link"
      disabled={isPending}
      onPress={() => runIfOnline(regenerateLink)}
    />
  );
}

/** A saved type keeps its profile. A new one is under the organization's when it has several hosts. */
function useProfileUrl({ control, meetingType }: EditorSectionProps): string {
  const { profileUrl, organization } = useCurrentUser();
  const [scope, hostIds] = useWatch({ control, name: ['scope', 'hostIds'] });
  if (meetingType) return meetingType.url.slice(0, meetingType.url.lastIndexOf('/'));
  return organization && scope === 'organization' && hostIds.length > 1 ? organization.profileUrl : profileUrl;
}

export function LinkSection({ control, meetingType }: EditorSectionProps): ReactNode {
  const profileUrl = useProfileUrl({ control, meetingType });
  const [name, kind, typedSlug, secret] = useWatch({ control, name: ['name', 'kind', 'slug', 'secret'] });
  const defaultSlug = meetingType?.slug ?? (createSlug(name) || 'meeting');
  const slug = typedSlug?.trim().toLowerCase() || defaultSlug;
  const link = `${formatDisplayUrl(profileUrl)}/${slug}${secret ? '?token=…' : ''}`;
  const isPoll = kind === 'poll';
  return (
    <Section title="Link">
      <Card>
        <FormTextField
          control={control}
          name="slug"
          variant="row"
          label="Link name"
          placeholder={defaultSlug}
          hint={meetingType && slug !== meetingType.slug ? `${link}\nThe old link will stop working.` : link}
          enterKeyHint="done"
          {...URL_INPUT_PROPS}
        />
        <FormSwitchRow
          control={control}
          name="secret"
          label="Secret"
          subtitle={`Only people with the link can ${isPoll ? 'vote' : 'book'}`}
        />
        {secret && meetingType?.secret && <RegenerateLinkRow meetingType={meetingType} />}
        <FormSwitchRow
          control={control}
          name="active"
          label={isPoll ? 'Accept votes' : 'Accept bookings'}
          subtitle="When off, the link stops working"
        />
      </Card>
    </Section>
  );
}
