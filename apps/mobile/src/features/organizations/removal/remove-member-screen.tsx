import type { Completion, Member } from '@repo/contracts';
import type { ReactNode } from 'react';
import { showToast } from '../../../ui/toast';
import { MemberGate, returnToOrganization } from '../member-gate';
import { describeCompletion } from '../organization-labels';
import { useRemoveMemberMutation } from '../queries';
import { RemovalScreen } from './removal-screen';

export function RemoveMemberScreen({ memberId }: { memberId: string }): ReactNode {
  const removeMember = useRemoveMemberMutation();

  function submitRemoval({ id, displayName }: Member, reassignToId: string | null): void {
    function finishRemoval(completion: Completion): void {
      showToast({ title: `${displayName} was removed`, message: describeCompletion(completion) });
      returnToOrganization();
    }

    removeMember.mutate({ params: { id }, body: { reassignToId } }, { onSuccess: finishRemoval });
  }

  return (
    <MemberGate memberId={memberId}>
      {(member, organization) => (
        <RemovalScreen
          userId={member.id}
          title="Remove member"
          heading={`Remove ${member.displayName}?`}
          description="Their team meeting types and clients pass to the owner. They keep their account and everything personal."
          confirmation={{
            title: `Remove ${member.displayName}?`,
            message: `They lose access to ${organization.name} right away.`,
            confirmLabel: 'Remove member',
          }}
          isPending={removeMember.isPending}
          onConfirm={(reassignToId) => submitRemoval(member, reassignToId)}
        />
      )}
    </MemberGate>
  );
}
