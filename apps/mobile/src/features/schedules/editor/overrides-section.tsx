import { useState, type ReactNode } from 'react';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { TextButton } from '../../../ui/button';
import { Card, Section } from '../../../ui/card';
import { FieldNote } from '../../../ui/field-note';
import { ListRow } from '../../../ui/list-row';
import { groupOverrides, type OverridePeriod } from '../date-overrides';
import { describeDayHours, formatPeriod } from '../schedule-labels';
import { OverrideSheet, type OverridesProps } from './override-sheet';

export function OverridesSection({ error, ...props }: OverridesProps & { error?: string }): ReactNode {
  const formatter = useTimeFormatter();
  const [sheet, setSheet] = useState<{ period?: OverridePeriod }>();
  const periods = groupOverrides(props.overrides);
  return (
    <Section
      title="Date overrides"
      trailing={<TextButton size="small" label="Add" aria-label="Add date override" onPress={() => setSheet({})} />}
    >
      <Card>
        {periods.map((period) => (
          <ListRow
            key={period.startDate}
            title={formatPeriod(period, props.today, formatter)}
            {...describeDayHours(period.ranges, formatter)}
            onPress={() => setSheet({ period })}
          />
        ))}
        {periods.length === 0 && (
          <ListRow
            title="Days off or other hours"
            subtitle="For a vacation, or a day that differs"
            onPress={() => setSheet({})}
          />
        )}
      </Card>
      <FieldNote error={error} />
      {sheet && <OverrideSheet {...props} period={sheet.period} onClose={() => setSheet(undefined)} />}
    </Section>
  );
}
