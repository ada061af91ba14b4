import { createSlug } from '@repo/contracts';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Section } from '../../../ui/card';
import { FormSwitchRow, FormTextField } from '../../../ui/form-fields';
import { URL_INPUT_PROPS } from '../../../ui/text-field';
import { useCurrentUser } from '../../auth/current-user';
import { formatDisplayUrl } from '../../sharing/use-copy-link';
import type { EditorSectionProps } from './meeting-type-form';

export function LinkSection({ control }: EditorSectionProps): ReactNode {
  const { profileUrl } = useCurrentUser();
  const [name, slug] = useWatch({ control, name: ['name', 'slug'] });
  const generatedSlug = createSlug(name) || 'meeting';
  return (
    <Section title="Link" footer={`${formatDisplayUrl(profileUrl)}/${slug || generatedSlug}`}>
      <Card>
        <FormTextField
          control={control}
          name="slug"
          variant="row"
          label="Link name"
          placeholder={generatedSlug}
          enterKeyHint="done"
          {...URL_INPUT_PROPS}
        />
        <FormSwitchRow
          control={control}
          name="active"
          label="Accept bookings"
          subtitle="When off, the link stops working"
        />
      </Card>
    </Section>
  );
}
