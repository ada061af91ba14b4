import type { Schedule } from '@repo/contracts';
import { getLocalDate } from '@repo/time';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { runIfOnline } from '../../../api/online';
import { RequestError } from '../../../api/request-error';
import { useDeviceServices } from '../../../device/device-services';
import { Button } from '../../../ui/button';
import { FormScreen } from '../../../ui/form-screen';
import { QueryView } from '../../../ui/query-view';
import { ListSkeleton } from '../../../ui/skeleton';
import { ModalScreen } from '../../../ui/stack-screen';
import { Text } from '../../../ui/text';
import { useNow } from '../../../ui/use-now';
import { useDeleteScheduleMutation, useSchedulesQuery } from '../queries';
import { formatUsage } from '../schedule-labels';
import { AffectedBookingsSheet } from './affected-bookings-sheet';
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
  const { confirmAction } = useDeviceServices();
  const { form, isSaved, prompt } = useScheduleForm(schedule);
  const deleteSchedule = useDeleteScheduleMutation();

  async function confirmDeletion({ id, name }: Schedule): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: 'Its hours and date overrides are deleted. Bookings stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteSchedule.mutate({ params: { id } });
  }

  return (
    <FormScreen title={getEditorTitle(schedule)} form={form} isFinished={isSaved || deleteSchedule.isSuccess}>
      {schedule && (
        <Text size="small" color="textMuted" isCentered>
          {formatUsage(schedule)}
        </Text>
      )}
      <DetailsSection control={form.control} schedule={schedule} />
      <HoursSections control={form.control} />
      {schedule && <UsageSection schedule={schedule} />}
      {schedule && !schedule.isGlobal && (
        <Button
          variant="danger"
          label="Delete schedule"
          disabled={schedule.meetingTypes.length > 0}
          isLoading={deleteSchedule.isPending}
          onPress={() => runIfOnline(() => confirmDeletion(schedule))}
        />
      )}
      {prompt && <AffectedBookingsSheet {...prompt} />}
    </FormScreen>
  );
}

export function NewScheduleScreen(): ReactNode {
  return <ScheduleEditor />;
}

export function EditScheduleScreen({ scheduleId }: { scheduleId: string }): ReactNode {
  const query = useSchedulesQuery();
  const [schedule, setSchedule] = useState<Schedule>();
  // A save replaces the whole schedule, so the form starts from fetched data, not from an old offline copy.
  // It keeps that copy, so that it stays mounted while a deletion removes the schedule from the list.
  const loadedSchedule = query.isFetching ? undefined : query.data?.items.find(({ id }) => id === scheduleId);
  if (loadedSchedule && !schedule) setSchedule(loadedSchedule);
  if (schedule) return <ScheduleEditor schedule={schedule} />;

  const error = query.data && !query.isFetching ? new RequestError('not_found') : query.error;
  return (
    <ModalScreen title="Schedule">
      <QueryView query={{ ...query, data: undefined, error }} skeleton={<ListSkeleton rowCounts={[1, 7]} />}>
        {() => null}
      </QueryView>
    </ModalScreen>
  );
}
