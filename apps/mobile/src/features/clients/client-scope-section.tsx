import type { ComponentProps, ReactNode } from 'react';
import { ScopeSection } from '../../ui/scope-section';
import { useCurrentUser } from '../auth/current-user';

/** Renders nothing for a user without an organization. */
export function ClientScopeSection(props: Omit<ComponentProps<typeof ScopeSection>, 'descriptions'>): ReactNode {
  const { organization } = useCurrentUser();
  if (!organization) return null;
  const descriptions = {
    personal: 'Only you can see personal clients.',
    organization: `Admins of ${organization.name} can see its clients. They can’t be made personal later.`,
  };
  return <ScopeSection descriptions={descriptions} {...props} />;
}
