import { formatDuration } from '@repo/time';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card, Section } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { FormIntegerField } from '../../../ui/form-fields';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { SPACING } from '../../../ui/theme';
import { FieldNote } from '../../../ui/field-note';
import type { EditorSectionProps } from './meeting-type-form';

const COMMON_DURATIONS_MIN = [15, 30, 45, 60, 90];

export function DurationSection({ control, meetingType }: EditorSectionProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'durationMin' });
  const [isCustom, setIsCustom] = useState(!COMMON_DURATIONS_MIN.includes(field.value));

  function selectDuration(durationMin: number): void {
    setIsCustom(false);
    field.onChange(durationMin);
  }

  if (meetingType?.isDurationLocked && field.value === meetingType.durationMin) {
    return (
      <Card>
        <ListRow title="Duration" subtitle="Can’t change once someone has voted" value={formatDuration(field.value)} />
      </Card>
    );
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
      {!isCustom && <FieldNote error={fieldState.error?.message} />}
    </Section>
  );
}
