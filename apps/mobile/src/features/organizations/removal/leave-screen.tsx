import { endpoints, type Completion } from '@repo/contracts';
import { useState, type ReactNode } from 'react';
import { showToast } from '../../../ui/toast';
import { useCurrentUser } from '../../auth/current-user';
import { returnToOrganization } from '../member-gate';
import { describeCompletion } from '../organization-labels';
import { useExitMutation } from '../queries';
import { RemovalScreen } from './removal-screen';

export function LeaveScreen(): ReactNode {
  const { id, organization } = useCurrentUser();
  // The initial value keeps the name on screen after `organization` has become null.
  const [name] = useState(organization?.name ?? 'the organization');
  const leaveOrganization = useExitMutation(endpoints.leaveOrganization);

  function finishLeaving(completion: Completion): void {
    showToast({ title: `You left ${name}`, message: describeCompletion(completion) });
    returnToOrganization();
  }

  return (
    <RemovalScreen
      userId={id}
      title="Leave organization"
      heading={`Leave ${name}?`}
      description="Your team meeting types and clients pass to the owner. You keep your account and everything personal."
      confirmation={{
        title: `Leave ${name}?`,
        message: 'To come back, you’ll need a new invitation.',
        confirmLabel: 'Leave',
      }}
      isPending={leaveOrganization.isPending}
      onConfirm={(reassignToId) => leaveOrganization.mutate({ body: { reassignToId } }, { onSuccess: finishLeaving })}
    />
  );
}
