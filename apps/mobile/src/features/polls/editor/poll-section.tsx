import type { PollInput } from '@repo/contracts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../ui/banner';
import { Card, Section } from '../../../ui/card';
import { FormSelectRow } from '../../../ui/form-fields';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { useNow } from '../../../ui/use-now';
import { FieldNote } from '../../../ui/field-note';
import type { EditorSectionProps } from '../../meeting-types/editor/meeting-type-form';
import { CandidatesSection } from './candidates-section';
import { DateTimeChips } from './date-time-chips';
import { UNLIMITED_VOTE_COUNT } from './poll-defaults';

const COMMON_VOTE_COUNTS = [1, 2, 3, 4, 5, 10, UNLIMITED_VOTE_COUNT];

function VoteLimitRow({ control }: EditorSectionProps): ReactNode {
  const name = 'poll.maxVotesPerInvitee';
  const voteCounts = [...new Set([...COMMON_VOTE_COUNTS, useWatch({ control, name })])];
  const options = voteCounts
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: value === UNLIMITED_VOTE_COUNT ? 'No limit' : String(value) }));
  return (
    <FormSelectRow
      control={control}
      name={name}
      label="Votes per person"
      hint="How many of the times each person can choose."
      options={options}
    />
  );
}

function getClosingHint({ closesAt, candidateSlots }: PollInput, now: number): string | undefined {
  if (Date.parse(closesAt) <= now) return 'That time has passed. Choose a later one to take votes.';
  if (candidateSlots.some((start) => Date.parse(start) < Date.parse(closesAt)))
    return 'Some of your times come before the voting closes.';
  return undefined;
}

function VotingSection({ control }: EditorSectionProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'poll.closesAt' });
  const hint = getClosingHint(useWatch({ control, name: 'poll' }), useNow());
  return (
    <Section title="Voting">
      <Card>
        <VoteLimitRow control={control} />
        <Row gap="md" style={styles.closingRow}>
          <Text>Closes</Text>
          <DateTimeChips label="Closing" value={field.value} onChange={field.onChange} />
        </Row>
      </Card>
      <FieldNote error={fieldState.error?.message} hint={hint} />
    </Section>
  );
}

export function PollSection({ control, meetingType }: EditorSectionProps): ReactNode {
  if (meetingType?.poll?.status === 'confirmed')
    return <Banner icon={CircleCheck} tone="accent" message="A time is confirmed, so the poll’s times can’t change." />;
  return (
    <>
      <CandidatesSection control={control} meetingType={meetingType} />
      <VotingSection control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  closingRow: { justifyContent: 'space-between', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
