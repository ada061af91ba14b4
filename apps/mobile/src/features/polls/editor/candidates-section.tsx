import { LIMITS } from '@repo/contracts';
import { formatTimeZone } from '@repo/time';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Card, Section } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { useNow } from '../../../ui/use-now';
import { useCurrentUser } from '../../auth/current-user';
import { FieldNote } from '../../../ui/field-note';
import type { EditorSectionProps } from '../../meeting-types/editor/meeting-type-form';
import { CandidateEditorRow } from './candidate-editor-row';
import { createNextCandidate } from './poll-defaults';
import { SuggestTimesRow } from './suggest-times-row';

export function CandidatesSection({ control, meetingType }: EditorSectionProps): ReactNode {
  const { timeZone } = useCurrentUser();
  const now = useNow();
  const poll = useWatch({ control, name: 'poll' });
  const { field, fieldState } = useController({ control, name: 'poll.candidateSlots' });
  const starts = field.value;
  const isFull = starts.length >= LIMITS.pollCandidateCount;

  function setStarts(nextStarts: string[]): void {
    field.onChange([...new Set(nextStarts)].slice(0, LIMITS.pollCandidateCount));
  }

  return (
    <Section title="Times to vote on" trailing={formatTimeZone(starts[0] ? Date.parse(starts[0]) : now, timeZone)}>
      <Card>
        {starts.map((start, index) => (
          <CandidateEditorRow
            key={start}
            label={`Option ${index + 1}`}
            start={start}
            voteCount={meetingType?.poll?.voteCounts[start] ?? 0}
            onChange={(nextStart) => setStarts(starts.map((other) => (other === start ? nextStart : other)))}
            onRemove={() => setStarts(starts.filter((other) => other !== start))}
          />
        ))}
        {!isFull && (
          <ListRow
            icon={Plus}
            color="accent"
            title="Add a time"
            onPress={() => setStarts([...starts, createNextCandidate(poll, now, timeZone)])}
          />
        )}
        {!isFull && (
          <SuggestTimesRow
            control={control}
            meetingType={meetingType}
            onSuggest={(suggestedStarts) => setStarts([...starts, ...suggestedStarts].sort())}
          />
        )}
      </Card>
      <FieldNote
        error={fieldState.error?.message}
        hint={isFull ? `A poll can have up to ${LIMITS.pollCandidateCount} times.` : undefined}
      />
    </Section>
  );
}
