import type { AssignableRole, Role } from '@repo/contracts';
import type { ReactNode } from 'react';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { SelectionMark } from '../../ui/selection-mark';
import { ROLE_LABELS } from './organization-labels';

const ROLE_OPTIONS: { role: AssignableRole; description: string }[] = [
  { role: 'member', description: 'Manages their own meetings and clients, and the team meetings they host' },
  { role: 'admin', description: 'Manages the team and all of its meeting types, bookings and clients' },
];

export function RolePicker({ value, onChange }: { value: Role; onChange: (role: AssignableRole) => void }): ReactNode {
  return (
    <Section title="Role">
      <Card role="radiogroup">
        {ROLE_OPTIONS.map(({ role, description }) => (
          <ListRow
            key={role}
            role="radio"
            aria-checked={role === value}
            title={ROLE_LABELS[role]}
            subtitle={description}
            trailing={<SelectionMark isSelected={role === value} />}
            onPress={() => role !== value && onChange(role)}
          />
        ))}
      </Card>
    </Section>
  );
}
