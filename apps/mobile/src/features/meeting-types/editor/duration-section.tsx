import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card, Section } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { FormIntegerField } from '../../../ui/form-fields';
import { Row } from '../../../ui/layout';
import { SPACING } from '../../../ui/theme';
import type { EditorSectionProps } from './meeting-type-form';

const COMMON_DURATIONS_MIN = [15, 30, 45, 60, 90];

export function DurationSection({ control }: EditorSectionProps): ReactNode {
  const { field } = useController({ control, name: 'durationMin' });
  const [isCustom, setIsCustom] = useState(!COMMON_DURATIONS_MIN.includes(field.value));

  function selectDuration(durationMin: number): void {
    setIsCustom(false);
    field.onChange(durationMin);
  }

  return (
    <Section title="Duration">
      <Card>
        <Row gap="sm" isWrapping style={{ padding: SPACING.md }}>
          {COMMON_DURATIONS_MIN.map((durationMin) => {
            const isSelected = !isCustom && durationMin === field.value;
            return (
              <Chip
                key={durationMin}
                label={isSelected ? `${durationMin} min` : String(durationMin)}
                aria-label={`${durationMin} minutes`}
                isSelected={isSelected}
                onPress={() => selectDuration(durationMin)}
                style={{ flexGrow: 1 }}
              />
            );
          })}
          <Chip label="Other" isSelected={isCustom} onPress={() => setIsCustom(true)} style={{ flexGrow: 1 }} />
        </Row>
        {isCustom && <FormIntegerField control={control} name="durationMin" variant="row" label="Minutes" />}
      </Card>
    </Section>
  );
}
