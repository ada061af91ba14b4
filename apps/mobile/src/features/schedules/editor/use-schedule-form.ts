import { scheduleInputSchema, type Booking, type Schedule, type ScheduleInput, type User } from '@repo/contracts';
import { getLocalDate } from '@repo/time';
import { useState } from 'react';
import type { GenericSchema } from 'valibot';
import { showToast } from '../../../ui/toast';
import { useNow } from '../../../ui/use-now';
import { useSchemaForm, type SchemaForm } from '../../../ui/use-schema-form';
import { useCurrentUser } from '../../auth/current-user';
import { useCreateScheduleMutation, useListAffectedBookingsMutation, useUpdateScheduleMutation } from '../queries';
import { DEFAULT_RANGES } from '../time-ranges';

export type ScheduleForm = SchemaForm<ScheduleInput, ScheduleInput>;

export interface AffectedBookingsPrompt {
  items: Booking[];
  totalCount: number;
  onAnswer: (shouldSave: boolean) => void;
}

interface ScheduleFormState {
  form: ScheduleForm;
  /** Set while a save waits for the user's answer. */
  prompt: AffectedBookingsPrompt | undefined;
}

function buildNewScheduleValues({ timeZone, organization }: User): ScheduleInput {
  const ranges = DEFAULT_RANGES;
  return {
    name: '',
    scope: organization ? 'organization' : 'personal',
    timeZone,
    weekly: { 0: [], 1: ranges, 2: ranges, 3: ranges, 4: ranges, 5: ranges, 6: [] },
    overrides: [],
    holidayCountry: null,
  };
}

/** Past overrides are not shown, so they must not count toward the limit. */
function omitPastOverrides(schedule: Schedule, now: number): ScheduleInput {
  const today = getLocalDate(now, schedule.timeZone);
  return { ...schedule, overrides: schedule.overrides.filter(({ date }) => date >= today) };
}

/** Edits `schedule`, or creates one. An edit that closes booked time is saved only after the user confirms it. */
export function useScheduleForm(schedule?: Schedule): ScheduleFormState {
  const user = useCurrentUser();
  const now = useNow();
  const createMutation = useCreateScheduleMutation();
  const updateMutation = useUpdateScheduleMutation();
  const listAffectedBookings = useListAffectedBookingsMutation();
  const [prompt, setPrompt] = useState<AffectedBookingsPrompt>();

  async function confirmAffectedBookings(id: string, body: ScheduleInput): Promise<boolean> {
    const affectedBookings = await listAffectedBookings.mutateAsync({ params: { id }, body });
    if (affectedBookings.totalCount === 0) return true;
    const shouldSave = await new Promise<boolean>((onAnswer) => setPrompt({ ...affectedBookings, onAnswer }));
    setPrompt(undefined);
    return shouldSave;
  }

  async function createSchedule(body: ScheduleInput): Promise<void> {
    await createMutation.mutateAsync({ body });
    showToast({ title: 'Schedule created', message: 'Choose it in a meeting type to use it.' });
  }

  async function updateSchedule(id: string, body: ScheduleInput): Promise<boolean> {
    if (!(await confirmAffectedBookings(id, body))) return false;
    await updateMutation.mutateAsync({ params: { id }, body });
    showToast({ title: 'Schedule saved' });
    return true;
  }

  const form = useSchemaForm<ScheduleInput, ScheduleInput>({
    // A request may omit parts of the hours, but the editor's values are always complete.
    schema: scheduleInputSchema as GenericSchema<ScheduleInput>,
    defaultValues: schedule ? omitPastOverrides(schedule, now) : buildNewScheduleValues(user),
    onSubmit: (body) => (schedule ? updateSchedule(schedule.id, body) : createSchedule(body)),
  });

  return { form, prompt };
}
