import type { Schedule } from '@repo/contracts';
import { getLocalDate } from '@repo/time';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { RequestError } from '../../../api/request-error';
import { FormScreen } from '../../../ui/form-screen';
import { QueryView } from '../../../ui/query-view';
import { ListSkeleton } from '../../../ui/skeleton';
import { ModalScreen } from '../../../ui/stack-screen';
import { Text } from '../../../ui/text';
import { useHasFreshData } from '../../../ui/use-has-fresh-data';
import { useNow } from '../../../ui/use-now';
import { useSchedulesQuery } from '../queries';
import { formatUsage } from '../schedule-labels';
import { AffectedBookingsSheet } from './affected-bookings-sheet';
import { DeleteScheduleButton } from './delete-schedule-button';
import { DetailsSection } from './details-section';
import { HolidaysSection } from './holidays-section';
import { OverridesSection } from './overrides-section';
import { UsageSection } from './usage-section';
import { useScheduleForm, type ScheduleForm } from './use-schedule-form';
import { WeeklyHoursSection } from './weekly-hours-section';

function HoursSections({ control }: Pick<ScheduleForm, 'control'>): ReactNode {
  const { field: weekly } = useController({ control, name: 'weekly' });
  const { field: overrides, fieldState } = useController({ control, name: 'overrides' });
  const { field: country } = useController({ control, name: 'holidayCountry' });
  const overridesProps = {
    overrides: overrides.value,
    onChange: overrides.onChange,
    today: getLocalDate(useNow(), useWatch({ control, name: 'timeZone' })),
    weekly: weekly.value,
  };
  return (
    <>
      <WeeklyHoursSection weekly={weekly.value} onChange={weekly.onChange} />
      <OverridesSection {...overridesProps} error={fieldState.error?.message} />
      <HolidaysSection {...overridesProps} countryCode={country.value} onChangeCountry={country.onChange} />
    </>
  );
}

function getEditorTitle(schedule?: Schedule): string {
  if (!schedule) return 'New schedule';
  return schedule.isGlobal ? 'Global schedule' : 'Edit schedule';
}

function ScheduleEditor({ schedule }: { schedule?: Schedule }): ReactNode {
  const { form, prompt } = useScheduleForm(schedule);
  const [isDeleted, setIsDeleted] = useState(false);
  return (
    <FormScreen title={getEditorTitle(schedule)} form={form} isFinished={isDeleted}>
      {schedule && (
        <Text size="small" color="textMuted" isCentered>
          {formatUsage(schedule)}
        </Text>
      )}
      <DetailsSection control={form.control} schedule={schedule} />
      <HoursSections control={form.control} />
      {schedule && <UsageSection schedule={schedule} />}
      {schedule && !schedule.isGlobal && (
        <DeleteScheduleButton schedule={schedule} onDeleted={() => setIsDeleted(true)} />
      )}
      {prompt && <AffectedBookingsSheet {...prompt} />}
    </FormScreen>
  );
}

export function NewScheduleScreen(): ReactNode {
  return <ScheduleEditor />;
}

export function EditScheduleScreen({ scheduleId }: { scheduleId: string }): ReactNode {
  const query = useSchedulesQuery({ refetchOnMount: 'always' });
  const hasFreshData = useHasFreshData(query);
  // Kept in state, so that the editor stays mounted while a deletion removes the schedule from the list.
  const [schedule, setSchedule] = useState<Schedule>();
  const listedSchedule = query.data?.items.find(({ id }) => id === scheduleId);
  if (hasFreshData && listedSchedule && !schedule) setSchedule(listedSchedule);
  if (schedule) return <ScheduleEditor schedule={schedule} />;

  const error = hasFreshData ? new RequestError('not_found') : query.error;
  return (
    <ModalScreen title="Schedule">
      <QueryView query={{ ...query, data: undefined, error }} skeleton={<ListSkeleton rowCounts={[1, 7]} />}>
        {() => null}
      </QueryView>
    </ModalScreen>
  );
}
