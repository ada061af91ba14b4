import { LOCATION_KIND_LABELS, type MeetingType } from '@repo/contracts';
import { formatDuration } from '@repo/time';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { runIfOnline } from '../../api/online';
import { ColorBar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useCopyLink } from '../sharing/use-copy-link';

export function MeetingTypeCard({ meetingType }: { meetingType: MeetingType }): ReactNode {
  const { id, name, color, durationMin, location, active, url } = meetingType;
  const copyLink = useCopyLink();
  return (
    <Card>
      <Row gap="md" style={styles.card}>
        <Touchable onPress={() => runIfOnline(() => router.push(`/meeting-types/${id}/edit`))} style={styles.summary}>
          <ColorBar color={color} />
          <Column isFlexible style={styles.texts}>
            <Text weight="semibold">{name}</Text>
            <Text size="small" color="textMuted">
              {formatDuration(durationMin)} · {LOCATION_KIND_LABELS[location.kind]}
            </Text>
            {!active && (
              <Row>
                <Badge label="Off" />
              </Row>
            )}
          </Column>
        </Touchable>
        {active && (
          <IconButton variant="filled" icon={Copy} label={`Copy link to ${name}`} onPress={() => copyLink(url)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: SPACING.lg },
  summary: { flex: 1, flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, paddingRight: 0 },
  texts: { gap: 2 },
});
