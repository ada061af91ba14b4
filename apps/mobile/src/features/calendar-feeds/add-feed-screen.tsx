import { calendarFeedInputSchema } from '@repo/contracts';
import type { ReactNode } from 'react';
import { FormTextField } from '../../ui/form-fields';
import { FormScreen } from '../../ui/form-screen';
import { URL_INPUT_PROPS } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useSchemaForm } from '../../ui/use-schema-form';
import { FeedAddressHelp } from './feed-address-help';
import { describeSyncResult } from './feed-labels';
import { useAddCalendarFeedMutation } from './queries';

export function AddFeedScreen(): ReactNode {
  const addFeed = useAddCalendarFeedMutation();
  const form = useSchemaForm({
    schema: calendarFeedInputSchema,
    defaultValues: { url: '' },
    onSubmit: async (body) => showToast(describeSyncResult(await addFeed.mutateAsync({ body }))),
  });
  return (
    <FormScreen title="Add calendar" submitLabel="Add" form={form}>
      <FormTextField
        control={form.control}
        name="url"
        label="Calendar address"
        placeholder="https:// or webcal://"
        hint="We keep only when you’re busy, never what your events are. The address is stored encrypted."
        enterKeyHint="done"
        {...URL_INPUT_PROPS}
      />
      <FeedAddressHelp />
    </FormScreen>
  );
}
