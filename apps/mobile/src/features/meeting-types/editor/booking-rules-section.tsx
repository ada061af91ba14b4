import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Section } from '../../../ui/card';
import { FormSelectRow } from '../../../ui/form-fields';
import { formatRuleValue, listBookingRules, type BookingRule } from '../booking-rules';
import type { EditorSectionProps } from './meeting-type-form';
import { ScheduleRow } from './schedule-row';

function RuleRow({ control, rule }: EditorSectionProps & { rule: BookingRule }): ReactNode {
  const { name, label, hint, values } = rule;
  // The API accepts any value within the limits, so the saved one may not be among `values`.
  const optionValues = [...new Set([...values, useWatch({ control, name })])].sort(
    (first, second) => (first ?? 0) - (second ?? 0),
  );
  const options = optionValues.map((value) => ({ value, label: formatRuleValue(rule, value) }));
  return <FormSelectRow control={control} name={name} label={label} hint={hint} options={options} />;
}

export function BookingRulesSection({ control }: EditorSectionProps): ReactNode {
  const kind = useWatch({ control, name: 'kind' });
  return (
    <Section title="When">
      <Card>
        <ScheduleRow control={control} />
        {listBookingRules(kind).map((rule) => (
          <RuleRow key={rule.name} control={control} rule={rule} />
        ))}
      </Card>
    </Section>
  );
}
