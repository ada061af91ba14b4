import { endpoints, organizationUpdateSchema, type Organization } from '@repo/contracts';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { FormTextField } from '../../ui/form-fields';
import { FormScreen } from '../../ui/form-screen';
import { PendingModalScreen } from '../../ui/pending-modal-screen';
import { useSchemaForm } from '../../ui/use-schema-form';
import { HandleSection } from '../settings/handle-section';
import { useOrganizationMutation, useOrganizationQuery } from './queries';

const TITLE = 'Edit organization';

function OrganizationForm({ organization: { name, handle, profileUrl } }: { organization: Organization }): ReactNode {
  const updateOrganization = useOrganizationMutation(endpoints.updateOrganization);
  const form = useSchemaForm({
    schema: organizationUpdateSchema,
    defaultValues: { name, handle },
    onSubmit: (body) => updateOrganization.mutateAsync({ body }),
  });

  return (
    <FormScreen title={TITLE} form={form}>
      <Card>
        <FormTextField control={form.control} name="name" variant="row" label="Name" autoCapitalize="words" />
      </Card>
      <HandleSection title="Team booking page" control={form.control} name="handle" profileUrl={profileUrl} />
    </FormScreen>
  );
}

export function OrganizationEditor(): ReactNode {
  const query = useOrganizationQuery();
  if (query.data) return <OrganizationForm organization={query.data} />;
  return <PendingModalScreen title={TITLE} query={query} />;
}
