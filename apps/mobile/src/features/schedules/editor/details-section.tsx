import type { Schedule } from '@repo/contracts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../../ui/card';
import { FormSelectRow, FormTextField } from '../../../ui/form-fields';
import { TimeZoneRow } from '../../../ui/time-zone-row';
import { useCurrentUser } from '../../auth/current-user';
import type { ScheduleForm } from './use-schedule-form';

export function DetailsSection({
  control,
  schedule,
}: {
  control: ScheduleForm['control'];
  schedule?: Schedule;
}): ReactNode {
  const { organization } = useCurrentUser();
  const { field: timeZone } = useController({ control, name: 'timeZone' });
  const isCustom = !schedule?.isGlobal;
  return (
    <Card>
      {isCustom && (
        <FormTextField control={control} name="name" variant="row" label="Name" placeholder="Evening hours" />
      )}
      <TimeZoneRow value={timeZone.value} onChange={timeZone.onChange} />
      {isCustom && organization && schedule?.scope !== 'organization' && (
        <FormSelectRow
          control={control}
          name="scope"
          label="Belongs to"
          options={[
            { value: 'organization', label: organization.name, description: 'For the organization’s meeting types' },
            { value: 'personal', label: 'Personal', description: 'For your personal meeting types' },
          ]}
        />
      )}
    </Card>
  );
}
