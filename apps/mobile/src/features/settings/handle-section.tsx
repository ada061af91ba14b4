import { slugSchema } from '@repo/contracts';
import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import * as v from 'valibot';
import { Card, Section } from '../../ui/card';
import { FormTextField } from '../../ui/form-fields';
import { URL_INPUT_PROPS } from '../../ui/text-field';
import { formatDisplayUrl } from '../sharing/use-copy-link';

interface HandleSectionProps<Values extends FieldValues, Output> {
  title: string;
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The saved URL, whose last segment is the handle. */
  profileUrl: string;
}

/** The handle field of a user or an organization, with the URL that it gives. */
export function HandleSection<Values extends FieldValues, Output>({
  title,
  profileUrl,
  ...field
}: HandleSectionProps<Values, Output>): ReactNode {
  const handle = v.safeParse(slugSchema, useWatch(field));
  const url = profileUrl.replace(/[^/]+$/, handle.success ? handle.output : '…');
  return (
    <Section title={title} footer="If you change it, links and QR codes that you’ve already shared keep working.">
      <Card>
        <FormTextField
          {...field}
          variant="row"
          label="Link name"
          hint={formatDisplayUrl(url)}
          enterKeyHint="done"
          {...URL_INPUT_PROPS}
        />
      </Card>
    </Section>
  );
}
