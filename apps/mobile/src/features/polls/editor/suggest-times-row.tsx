import { pollDraftSchema } from '@repo/contracts';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';
import * as v from 'valibot';
import { ListRow } from '../../../ui/list-row';
import { useTheme } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import type { EditorSectionProps } from '../../meeting-types/editor/meeting-type-form';
import { useSuggestPollSlotsMutation } from '../queries';

interface SuggestTimesRowProps extends EditorSectionProps {
  onSuggest: (starts: string[]) => void;
}

export function SuggestTimesRow({ control, meetingType, onSuggest }: SuggestTimesRowProps): ReactNode {
  const { colors } = useTheme();
  const { mutate, isPending } = useSuggestPollSlotsMutation(handleSuggestions);
  const values = useWatch({ control });

  function handleSuggestions(starts: string[]): void {
    if (starts.length > 0) onSuggest(starts);
    else
      showToast({
        kind: 'error',
        title: 'No more free times',
        message: 'Try a shorter duration, or add a time yourself.',
      });
  }

  function suggestTimes(): void {
    const draft = v.safeParse(pollDraftSchema, {
      ...values,
      ...values.poll,
      meetingTypeId: meetingType?.id,
      hostIds: values.scope === 'organization' ? values.hostIds : undefined,
    });
    if (draft.success) mutate({ body: draft.output });
    else showToast({ kind: 'error', title: 'Can’t suggest times yet', message: draft.issues[0].message });
  }

  return (
    <ListRow
      icon={Sparkles}
      color="accent"
      title="Suggest free times"
      disabled={isPending}
      trailing={isPending && <ActivityIndicator color={colors.accent} />}
      onPress={suggestTimes}
    />
  );
}
