import type { MeetingType } from '@repo/contracts';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ColorBar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { useCurrentUser, useViewerTimeFormatter } from '../auth/current-user';
import { useCopyLink } from '../sharing/use-copy-link';
import { isSoleHost } from './list-entries';
import { formatHosts, formatMeetingTypeSummary } from './meeting-type-labels';
import { openMeetingType, openShareScreen } from './navigation';
import { useSetMeetingTypeActiveMutation } from './queries';

interface MeetingTypeProps {
  meetingType: MeetingType;
}

function Badges({ meetingType }: MeetingTypeProps): ReactNode {
  const { active, secret, poll, hosts } = meetingType;
  const hasOtherHosts = !isSoleHost(meetingType, useCurrentUser().id);
  if (active && !secret && !poll && !hasOtherHosts) return null;
  return (
    <Row gap="xs" isWrapping style={styles.badges}>
      {!active && <Badge label="Off" tone="warning" />}
      {poll && (
        <Badge
          icon={ChartBar}
          tone={poll.status === 'open' ? 'accent' : 'neutral'}
          label={poll.voterCount > 0 ? `Poll · ${poll.voterCount} voted` : 'Poll · no votes'}
        />
      )}
      {secret && <Badge icon={Lock} label="Secret" />}
      {hasOtherHosts && <Badge icon={Users} label={formatHosts(hosts.map(({ displayName }) => displayName))} />}
    </Row>
  );
}

function ActivateButton({ meetingType: { id, name } }: MeetingTypeProps): ReactNode {
  const { mutate, isPending } = useSetMeetingTypeActiveMutation();

  function activateMeetingType(): void {
    mutate({ params: { id }, body: { active: true } }, { onSuccess: () => showToast({ title: `${name} is on` }) });
  }

  return (
    <Button
      isCompact
      variant="secondary"
      label="Turn on"
      aria-label={`Turn on ${name}`}
      isLoading={isPending}
      onPress={activateMeetingType}
    />
  );
}

function Actions({ meetingType }: MeetingTypeProps): ReactNode {
  const { id, name, url, active, canEdit, poll } = meetingType;
  const copyLink = useCopyLink();
  if (poll && poll.status !== 'open') return null;
  // FlashList recycles cards, so the key keeps a pending mutation from showing on another type.
  if (!active) return canEdit && <ActivateButton key={id} meetingType={meetingType} />;
  return (
    <Row gap="sm">
      <IconButton variant="filled" icon={Copy} label={`Copy link to ${name}`} onPress={() => copyLink(url)} />
      <IconButton variant="filled" icon={Share} label={`Share ${name}`} onPress={() => openShareScreen(id)} />
    </Row>
  );
}

export function MeetingTypeCard({ meetingType }: MeetingTypeProps): ReactNode {
  const timeFormatter = useViewerTimeFormatter();
  return (
    <Card style={styles.card}>
      <Row gap="md" style={styles.content}>
        <Touchable onPress={() => openMeetingType(meetingType)} style={styles.summary}>
          <ColorBar color={meetingType.color} />
          <Column isFlexible style={styles.texts}>
            <Text weight="semibold" color={meetingType.active ? 'text' : 'textMuted'}>
              {meetingType.name}
            </Text>
            <Text size="small" color="textMuted">
              {formatMeetingTypeSummary(meetingType, timeFormatter)}
            </Text>
            <Badges meetingType={meetingType} />
          </Column>
        </Touchable>
        <Actions meetingType={meetingType} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
  content: { paddingRight: SPACING.lg },
  summary: { flex: 1, flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, paddingRight: 0 },
  texts: { gap: 2 },
  badges: { marginTop: SPACING.xs },
});
