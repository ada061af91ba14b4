import type { MeetingType } from '@repo/contracts';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lock from 'lucide-react-native/icons/lock';
import PowerOff from 'lucide-react-native/icons/power-off';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import type { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/theme';
import { openMeetingTypeSettings } from '../meeting-types/navigation';
import type { SharePreviewQuery } from './queries';

const SKELETON_SLOT_COUNTS = [7, 6, 4];

function PreviewSkeleton(): ReactNode {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md" style={styles.skeleton}>
      <SkeletonBlock width={110} />
      <Card isPadded>
        {SKELETON_SLOT_COUNTS.map((slotCount) => (
          <Column key={slotCount} gap="md">
            <SkeletonBlock width={80} />
            <Row gap="sm" isWrapping>
              {Array.from({ length: slotCount }, (_, slotIndex) => (
                <SkeletonBlock key={slotIndex} width={58} height={33} radius={RADIUS.chip} />
              ))}
            </Row>
          </Column>
        ))}
      </Card>
    </Column>
  );
}

/** An empty state that fits between the settings and the bottom bar. */
function Notice({ icon, title, message, action }: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Card isPadded style={styles.notice}>
      <Icon icon={icon} size={32} color="accent" />
      <Column gap="xs">
        <Text role="heading" size="headline" weight="semibold" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} variant="secondary" isCompact />}
    </Card>
  );
}

interface EmptyPreviewProps {
  meetingType: MeetingType;
  query: SharePreviewQuery;
}

/** Explains why the preview lists no slot. */
export function EmptyPreview({ meetingType, query }: EmptyPreviewProps): ReactNode {
  const { id, active, poll, canEdit } = meetingType;
  const noun = poll ? 'poll' : 'meeting type';
  const editAction = canEdit
    ? { label: `Edit ${noun}`, onPress: () => openMeetingTypeSettings(meetingType) }
    : undefined;

  if (poll && poll.status !== 'open')
    return (
      <Notice
        icon={Lock}
        title="This poll is closed"
        message="It takes no more votes, so there’s nothing to share."
        action={{ label: 'See results', onPress: () => router.dismissTo(`/polls/${id}`) }}
      />
    );
  if (!active)
    return (
      <Notice
        icon={PowerOff}
        title={`This ${noun} is off`}
        message={`Nobody can ${poll ? 'vote' : 'book it'} until it’s turned on.`}
        action={editAction}
      />
    );
  return (
    <QueryView query={query} skeleton={<PreviewSkeleton />} isInline>
      {() =>
        poll ? (
          <Notice
            icon={CalendarX}
            title="No times left"
            message="Every time has passed or is full."
            action={editAction}
          />
        ) : (
          <Notice icon={CalendarX} title="No free slots on these dates" message="Choose other dates to share." />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: SPACING.lg },
  notice: { alignItems: 'center', marginTop: SPACING.xs, paddingVertical: SPACING.xl },
});
