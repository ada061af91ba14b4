import type { CalendarFeed } from '@repo/contracts';
import { formatCount } from '@repo/time';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { runIfOnline } from '../../api/online';
import { useDeviceServices } from '../../device/device-services';
import { Badge, type Tone } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useViewerTimeFormatter } from '../auth/current-user';
import { describeSyncResult, FEED_ERROR_TEXTS } from './feed-labels';
import { useRemoveCalendarFeedMutation, useSyncCalendarFeedMutation } from './queries';

const STATUS_BADGES: Record<CalendarFeed['status'], { label: string; tone: Tone }> = {
  ok: { label: 'Synced', tone: 'accent' },
  pending: { label: 'Syncing', tone: 'neutral' },
  error: { label: 'Not syncing', tone: 'danger' },
};

function FeedActions({ feed: { id, hostName } }: { feed: CalendarFeed }): ReactNode {
  const { confirmAction } = useDeviceServices();
  const syncFeed = useSyncCalendarFeedMutation();
  const removeFeed = useRemoveCalendarFeedMutation();

  function requestSync(): void {
    syncFeed.mutate({ params: { id } }, { onSuccess: (feed) => showToast(describeSyncResult(feed)) });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove the calendar from ${hostName}?`,
      message: 'People will be able to book the times that it closes now.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed)
      removeFeed.mutate({ params: { id } }, { onSuccess: () => showToast({ title: 'Calendar removed' }) });
  }

  return (
    <Row gap="sm" isWrapping>
      <Button
        isCompact
        variant="secondary"
        icon={RefreshCw}
        label="Sync now"
        isLoading={syncFeed.isPending}
        onPress={requestSync}
        style={{ flexGrow: 1 }}
      />
      <Button
        isCompact
        variant="secondary"
        icon={Trash}
        label="Remove"
        isLoading={removeFeed.isPending}
        onPress={() => runIfOnline(confirmRemoval)}
        style={{ flexGrow: 1 }}
      />
    </Row>
  );
}

export function FeedCard({ feed }: { feed: CalendarFeed }): ReactNode {
  const { hostName, status, errorCode, lastSyncAt, busyBlockCount, skippedEventCount } = feed;
  const { formatDateTime } = useViewerTimeFormatter();
  const staleNote = lastSyncAt ? ' Busy times from the last sync stay closed.' : '';
  return (
    <Card isPadded>
      <Column gap="xs">
        <Row gap="sm">
          <Text weight="semibold" style={{ flex: 1 }}>
            {hostName}
          </Text>
          <Badge {...STATUS_BADGES[status]} />
        </Row>
        <Text size="small" color="textMuted">
          {lastSyncAt
            ? `${formatCount(busyBlockCount, 'busy time')} · last synced ${formatDateTime(Date.parse(lastSyncAt), 'dayMonth')}`
            : 'Never synced, so it closes no times yet'}
        </Text>
      </Column>
      {errorCode && <Banner tone="danger" icon={CircleAlert} message={`${FEED_ERROR_TEXTS[errorCode]}${staleNote}`} />}
      {skippedEventCount > 0 && (
        <Banner
          icon={TriangleAlert}
          message={`We skipped ${formatCount(skippedEventCount, 'event')} that we couldn’t read. That time can still be booked.`}
        />
      )}
      <FeedActions feed={feed} />
    </Card>
  );
}
