import type { Schedule } from '@repo/contracts';
import type { ReactNode } from 'react';
import { ColorBar } from '../../../ui/avatar';
import { Card, Section } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';

export function UsageSection({ schedule: { meetingTypes, isGlobal } }: { schedule: Schedule }): ReactNode {
  if (meetingTypes.length === 0) return null;
  return (
    <Section
      title="Used by"
      footer={isGlobal ? undefined : 'To delete this schedule, first give these meeting types another one.'}
    >
      <Card>
        {meetingTypes.map(({ id, name, color }) => (
          <ListRow key={id} leading={<ColorBar color={color} />} title={name} />
        ))}
      </Card>
    </Section>
  );
}
