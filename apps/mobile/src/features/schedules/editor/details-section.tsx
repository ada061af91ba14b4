import type { Schedule, Scope } from '@repo/contracts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../../ui/card';
import { FormTextField } from '../../../ui/form-fields';
import { ScopeSection } from '../../../ui/scope-section';
import { TimeZoneRow } from '../../../ui/time-zone-row';
import { useCurrentUser } from '../../auth/current-user';
import type { ScheduleForm } from './use-schedule-form';

const SCOPE_DESCRIPTIONS: Record<Scope, string> = {
  personal: 'For your personal meeting types.',
  organization: 'For the organization’s meeting types. It can’t be made personal later.',
};

interface DetailsSectionProps {
  control: ScheduleForm['control'];
  /** The saved schedule. Absent while creating one. */
  schedule?: Schedule;
}

export function DetailsSection({ control, schedule }: DetailsSectionProps): ReactNode {
  const { organization } = useCurrentUser();
  const { field: timeZone } = useController({ control, name: 'timeZone' });
  const { field: scope } = useController({ control, name: 'scope' });
  const isCustom = !schedule?.isGlobal;
  return (
    <>
      <Card>
        {isCustom && (
          <FormTextField
            control={control}
            name="name"
            variant="row"
            label="Name"
            placeholder="Evening hours"
            enterKeyHint="done"
            autoFocus={!schedule}
          />
        )}
        <TimeZoneRow value={timeZone.value} onChange={timeZone.onChange} />
      </Card>
      {isCustom && organization && (
        <ScopeSection
          value={scope.value ?? 'personal'}
          onChange={scope.onChange}
          descriptions={SCOPE_DESCRIPTIONS}
          disabled={schedule?.scope === 'organization'}
        />
      )}
    </>
  );
}
