import { endpoints, INVITATION_LIFETIME_DAYS, invitationInputSchema } from '@repo/contracts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../ui/form-fields';
import { FormScreen } from '../../ui/form-screen';
import { EMAIL_INPUT_PROPS } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useSchemaForm } from '../../ui/use-schema-form';
import { useInvitationMutation } from './queries';
import { RolePicker } from './role-picker';

export function InviteScreen(): ReactNode {
  const inviteMember = useInvitationMutation(endpoints.inviteMember);
  const form = useSchemaForm({
    schema: invitationInputSchema,
    defaultValues: { email: '', role: 'member' },
    async onSubmit(body) {
      await inviteMember.mutateAsync({ body });
      showToast({ title: 'Invitation sent', message: body.email });
    },
  });
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  return (
    <FormScreen title="Invite a teammate" submitLabel="Send" form={form}>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        hint={`They have ${INVITATION_LIFETIME_DAYS} days to accept, and don’t need an account yet.`}
        autoFocus
        enterKeyHint="done"
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
      />
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
    </FormScreen>
  );
}
