import { formatCount } from '@repo/time';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../../../device/device-services';
import { Badge } from '../../../ui/badge';
import { IconButton } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useNow } from '../../../ui/use-now';
import { useViewerTimeFormatter } from '../../auth/current-user';
import { DateTimeChips } from './date-time-chips';

interface CandidateEditorRowProps {
  label: string;
  start: string;
  voteCount: number;
  onChange: (start: string) => void;
  onRemove: () => void;
}

/** A candidate with votes cannot move, because those votes are for its current `start`. */
export function CandidateEditorRow({
  label,
  start,
  voteCount,
  onChange,
  onRemove,
}: CandidateEditorRowProps): ReactNode {
  const { confirmAction } = useDeviceServices();
  const startText = useViewerTimeFormatter().formatDateTime(Date.parse(start));
  const isPast = Date.parse(start) <= useNow();
  const votesText = formatCount(voteCount, 'vote');

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${startText}?`,
      message: `Saving then deletes its ${votesText}.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <Row style={styles.row}>
      <Row gap="sm" isFlexible isWrapping>
        {voteCount > 0 ? (
          <>
            <Text isTabular>{startText}</Text>
            <Badge tone="accent" label={votesText} />
          </>
        ) : (
          <DateTimeChips label={label} value={start} onChange={onChange} />
        )}
        {isPast && <Badge tone="warning" label="Past" />}
      </Row>
      <IconButton
        variant="muted"
        icon={X}
        label={`Remove ${startText}`}
        onPress={voteCount > 0 ? confirmRemoval : onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
});
