import type { Host, PollCandidate, PollResults } from '@repo/contracts';
import { formatCount } from '@repo/time';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/badge';
import { Column, Row } from '../../../ui/layout';
import { SelectionMark } from '../../../ui/selection-mark';
import { Text } from '../../../ui/text';
import { SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useCurrentUser, useViewerTimeFormatter } from '../../auth/current-user';
import { getMaxVoteCount } from './candidate-ranking';
import { VoterAvatars } from './voter-avatars';

const SELECTION_MARK_WIDTH = 24;

interface CandidateResultRowProps {
  candidate: PollCandidate;
  results: PollResults;
  hosts: Host[];
  isSelected: boolean;
  /** Absent when no candidate can be chosen. */
  onSelect?: () => void;
}

function formatBusyHosts(busyHostIds: string[], hosts: Host[], viewerId: string): string {
  if (busyHostIds.includes(viewerId)) return 'You’re busy';
  if (busyHostIds.length > 1) return `${busyHostIds.length} hosts are busy`;
  return `${hosts.find(({ id }) => id === busyHostIds[0])?.displayName ?? 'A host'} is busy`;
}

function listBadges(
  { candidate, results, hosts }: CandidateResultRowProps,
  viewerId: string,
): ComponentProps<typeof Badge>[] {
  const { start, voterIds, busyHostIds, isPast } = candidate;
  if (results.confirmedStart) return start === results.confirmedStart ? [{ label: 'Confirmed', tone: 'accent' }] : [];
  const badges: ComponentProps<typeof Badge>[] = [];
  if (voterIds.length > 0 && voterIds.length === getMaxVoteCount(results.candidates))
    badges.push({ label: 'Most votes', tone: 'accent' });
  if (isPast) badges.push({ label: 'Past' });
  else if (busyHostIds.length > 0)
    badges.push({ label: formatBusyHosts(busyHostIds, hosts, viewerId), tone: 'warning' });
  return badges;
}

function VoteBar({ fraction, isEmphasized }: { fraction: number; isEmphasized: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.fill }]}>
      <View
        style={[
          styles.bar,
          { width: `${fraction * 100}%`, backgroundColor: colors.accent, opacity: isEmphasized ? 1 : 0.5 },
        ]}
      />
    </View>
  );
}

export function CandidateResultRow(props: CandidateResultRowProps): ReactNode {
  const { candidate, results, isSelected, onSelect } = props;
  const start = Date.parse(candidate.start);
  const startText = useViewerTimeFormatter().formatDateTime(start);
  const badges = listBadges(props, useCurrentUser().id);
  const voters = results.voters.filter(({ id }) => candidate.voterIds.includes(id));
  const accessibleName = [startText, formatCount(voters.length, 'vote'), ...badges.map(({ label }) => label)].join(
    ', ',
  );

  const tally = (
    <Column gap="sm" isFlexible>
      <Row gap="md">
        <Row gap="xs" isFlexible isWrapping>
          <Text weight="semibold" isTabular style={styles.startText}>
            {startText}
          </Text>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
        <Text weight="semibold" color={voters.length > 0 ? 'text' : 'textMuted'} isTabular>
          {voters.length}
        </Text>
      </Row>
      <VoteBar fraction={voters.length / Math.max(1, results.voterCount)} isEmphasized={isSelected} />
    </Column>
  );

  return (
    <View style={[styles.row, voters.length === 0 && styles.rowWithoutVoters]}>
      {onSelect ? (
        <Touchable
          role="radio"
          aria-label={accessibleName}
          aria-checked={isSelected}
          onPress={onSelect}
          style={styles.header}
        >
          <SelectionMark isSelected={isSelected} />
          {tally}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibleName} style={styles.header}>
          {tally}
        </View>
      )}
      {voters.length > 0 && (
        <View style={onSelect && styles.indented}>
          <VoterAvatars voters={voters} start={start} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  rowWithoutVoters: { paddingBottom: SPACING.lg },
  header: { flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.md },
  indented: { marginLeft: SELECTION_MARK_WIDTH + SPACING.md },
  startText: { flexGrow: 1 },
  bar: { height: 6, borderRadius: 3 },
});
