import type { Scope } from '@repo/contracts';
import type { ReactNode } from 'react';
import { Section } from '../../ui/card';
import { SegmentedControl, type Option } from '../../ui/segmented-control';
import { useCurrentUser } from '../auth/current-user';

const SCOPE_OPTIONS: Option<Scope>[] = [
  { value: 'personal', label: 'Personal' },
  { value: 'organization', label: 'Organization' },
];

interface ScopeSectionProps {
  value: Scope;
  onChange: (scope: Scope) => void;
  disabled?: boolean;
}

/** Renders nothing for a user without an organization. */
export function ScopeSection(props: ScopeSectionProps): ReactNode {
  const { organization } = useCurrentUser();
  if (!organization) return null;
  const footer =
    props.value === 'personal'
      ? 'Only you can see personal clients.'
      : `Admins of ${organization.name} can see its clients. They can’t be made personal later.`;
  return (
    <Section title="Belongs to" footer={footer}>
      <SegmentedControl options={SCOPE_OPTIONS} {...props} />
    </Section>
  );
}
