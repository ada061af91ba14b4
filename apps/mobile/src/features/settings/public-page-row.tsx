import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useDeviceServices } from '../../device/device-services';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SPACING } from '../../ui/theme';
import { formatDisplayUrl, useCopyLink } from '../sharing/use-copy-link';

/** Opens, copies or shares the public page of a user or an organization. */
export function PublicPageRow({ title, url }: { title: string; url: string }): ReactNode {
  const { openUrl, shareUrl } = useDeviceServices();
  const copyLink = useCopyLink();
  return (
    <Row style={{ paddingRight: SPACING.xs }}>
      <Column isFlexible>
        <ListRow
          role="link"
          title={title}
          subtitle={formatDisplayUrl(url)}
          trailing={null}
          onPress={() => openUrl(url)}
        />
      </Column>
      <IconButton variant="muted" icon={Copy} label="Copy link" onPress={() => copyLink(url)} />
      <IconButton variant="muted" icon={Share} label="Share link" onPress={() => shareUrl(url)} />
    </Row>
  );
}
