import type { Scope } from '@repo/contracts';
import type { ReactNode } from 'react';
import { Section } from './card';
import { SegmentedControl, type Option } from './segmented-control';

const SCOPE_OPTIONS: Option<Scope>[] = [
  { value: 'personal', label: 'Personal' },
  { value: 'organization', label: 'Organization' },
];

interface ScopeSectionProps {
  value: Scope;
  onChange: (scope: Scope) => void;
  /** What each scope means for this kind of record. */
  descriptions: Record<Scope, string>;
  /** Set for a record that is saved in the organization, because it cannot move out. */
  disabled?: boolean;
}

export function ScopeSection({ descriptions, ...props }: ScopeSectionProps): ReactNode {
  return (
    <Section title="Belongs to" footer={descriptions[props.value]}>
      <SegmentedControl options={SCOPE_OPTIONS} {...props} />
    </Section>
  );
}
