import { formatCount, formatDuration, MINUTES_PER_DAY } from '@repo/time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Section } from '../../../ui/card';
import { FormSelectRow } from '../../../ui/form-fields';
import type { EditorSectionProps } from './meeting-type-form';

const BUFFERS_MIN = [0, 5, 10, 15, 20, 30, 45, 60, 90, 120, 240];

function formatOptionalDuration(durationMin: number): string {
  return durationMin === 0 ? 'None' : formatDuration(durationMin);
}

const RULES = [
  {
    name: 'bufferBeforeMin',
    label: 'Buffer before',
    hint: 'Time kept free before each meeting.',
    values: BUFFERS_MIN,
    formatValue: formatOptionalDuration,
  },
  {
    name: 'bufferAfterMin',
    label: 'Buffer after',
    hint: 'Time kept free after each meeting.',
    values: BUFFERS_MIN,
    formatValue: formatOptionalDuration,
  },
  {
    name: 'slotStepMin',
    label: 'Start times',
    hint: 'How far apart the times on your booking page are.',
    values: [null, 5, 10, 15, 20, 30, 45, 60, 90, 120],
    formatValue: (stepMin: number) => `Every ${formatDuration(stepMin)}`,
  },
  {
    name: 'minNoticeMin',
    label: 'Minimum notice',
    hint: 'How soon before a meeting someone can still book it.',
    values: [0, 30, 60, 120, 240, 720, ...[1, 2, 3, 7, 14, 30].map((dayCount) => dayCount * MINUTES_PER_DAY)],
    formatValue: formatOptionalDuration,
  },
  {
    name: 'horizonDays',
    label: 'Book up to',
    hint: 'How far into the future people can book.',
    values: [1, 7, 14, 30, 60, 90, 180, 365],
    formatValue: (dayCount: number) => `${formatCount(dayCount, 'day')} ahead`,
  },
] as const;

function RuleRow({ control, rule }: EditorSectionProps & { rule: (typeof RULES)[number] }): ReactNode {
  const { name, label, hint, values, formatValue } = rule;
  // The API accepts any value within the limits, so the saved one may not be among `values`.
  const optionValues = [...new Set([...values, useWatch({ control, name }) ?? null])].sort(
    (first, second) => (first ?? 0) - (second ?? 0),
  );
  const options = optionValues.map((value) => ({
    value,
    label: value === null ? 'Same as duration' : formatValue(value),
  }));
  return <FormSelectRow control={control} name={name} label={label} hint={hint} options={options} />;
}

export function BookingRulesSection({ control }: EditorSectionProps): ReactNode {
  return (
    <Section title="When">
      <Card>
        {RULES.map((rule) => (
          <RuleRow key={rule.name} control={control} rule={rule} />
        ))}
      </Card>
    </Section>
  );
}
