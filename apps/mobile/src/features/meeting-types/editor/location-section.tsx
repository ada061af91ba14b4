import type { ReactNode } from 'react';
import { Section } from '../../../ui/card';
import { LocationFields } from '../location-fields';
import type { EditorSectionProps } from './meeting-type-form';

export function LocationSection({ control }: EditorSectionProps): ReactNode {
  return (
    <Section title="Where">
      <LocationFields control={control} />
    </Section>
  );
}
