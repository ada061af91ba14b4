import { clientInputSchema, type Client } from '@repo/contracts';
import { formatCount } from '@repo/time';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { runIfOnline } from '../../../api/online';
import { useDeviceServices, type Confirmation } from '../../../device/device-services';
import { Button } from '../../../ui/button';
import { FormScreen } from '../../../ui/form-screen';
import { PendingModalScreen } from '../../../ui/pending-modal-screen';
import { SPACING } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { useHasFreshData } from '../../../ui/use-has-fresh-data';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { useCurrentUser } from '../../auth/current-user';
import { openClient } from '../navigation';
import { formatPhoneNumber } from '../phone-numbers';
import { useClientQuery, useCreateClientMutation, useDeleteClientMutation, useUpdateClientMutation } from '../queries';
import { ClientFields, type ClientFormValues } from './client-fields';

function useDefaultValues(client?: Client): ClientFormValues {
  const { organization } = useCurrentUser();
  const { countryCode = null } = useDeviceServices().getLocale();
  return {
    name: client?.name ?? '',
    email: client?.email ?? '',
    phone: { number: client?.phoneE164 ? formatPhoneNumber(client.phoneE164) : '', country: countryCode },
    timeZone: client?.timeZone ?? null,
    notes: client?.notes ?? '',
    scope: client?.scope ?? (organization ? 'organization' : 'personal'),
  };
}

function buildDeleteConfirmation({ name, futureBookingCount }: Client): Confirmation {
  const bookingWarning =
    futureBookingCount > 0
      ? `They have ${formatCount(futureBookingCount, 'upcoming booking')}, which won’t be cancelled. `
      : '';
  return {
    title: `Delete ${name}?`,
    message: `${bookingWarning}Their contact details and notes will be removed from your clients.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}

export function NewClientScreen(): ReactNode {
  const createClient = useCreateClientMutation();
  const form = useSchemaForm({
    schema: clientInputSchema,
    defaultValues: useDefaultValues(),
    async onSubmit(body) {
      const client = await createClient.mutateAsync({ body });
      showToast({ title: 'Client added', action: { label: 'View', onPress: () => openClient(client) } });
    },
  });
  return (
    <FormScreen title="New client" form={form}>
      <ClientFields form={form} isNew isScopeLocked={false} />
    </FormScreen>
  );
}

function ClientEditor({ client }: { client: Client }): ReactNode {
  const { confirmAction } = useDeviceServices();
  const updateClient = useUpdateClientMutation();
  const deleteClient = useDeleteClientMutation();
  const params = { id: client.id };
  const form = useSchemaForm({
    schema: clientInputSchema,
    defaultValues: useDefaultValues(client),
    onSubmit: (body) => updateClient.mutateAsync({ params, body }),
  });

  // FormScreen closes only the editor. The deleted client's screen below it must close too.
  useEffect(() => {
    if (deleteClient.isSuccess) router.dismissTo('/clients');
  }, [deleteClient.isSuccess]);

  async function confirmDeletion(): Promise<void> {
    if (await confirmAction(buildDeleteConfirmation(client)))
      deleteClient.mutate({ params }, { onSuccess: () => showToast({ title: 'Client deleted' }) });
  }

  return (
    <FormScreen title="Edit client" form={form} isFinished={deleteClient.isSuccess}>
      <ClientFields form={form} isNew={false} isScopeLocked={client.scope === 'organization'} />
      <Button
        variant="danger"
        label="Delete client"
        isLoading={deleteClient.isPending}
        onPress={() => runIfOnline(confirmDeletion)}
        style={{ marginTop: SPACING.md }}
      />
    </FormScreen>
  );
}

export function EditClientScreen({ clientId }: { clientId: string }): ReactNode {
  const query = useClientQuery(clientId);
  // A save replaces every field, so the form must not start from an outdated copy.
  const hasFreshData = useHasFreshData(query);
  if (query.data && hasFreshData) return <ClientEditor client={query.data} />;
  return <PendingModalScreen title="Edit client" query={query} />;
}
