import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSelectRow } from '../../../ui/form-fields';
import type { Option } from '../../../ui/segmented-control';
import { useSchedulesQuery } from '../../schedules/queries';
import type { EditorSectionProps } from './meeting-type-form';

export function ScheduleRow({ control }: EditorSectionProps): ReactNode {
  const [kind, scope, hostIds, scheduleId] = useWatch({ control, name: ['kind', 'scope', 'hostIds', 'scheduleId'] });
  const schedules = useSchedulesQuery().data?.items ?? [];
  const hasSeveralHosts = scope === 'organization' && hostIds.length > 1;
  const options: Option<string | null>[] = [
    { value: null, label: 'Global', description: hasSeveralHosts ? 'Each host’s own hours' : 'Your usual hours' },
    ...schedules
      .filter((schedule) => !schedule.isGlobal && (schedule.scope === scope || schedule.id === scheduleId))
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
  // The saved schedule may belong to a teammate, and is then absent from the viewer's list.
  if (!options.some(({ value }) => value === scheduleId)) options.push({ value: scheduleId, label: 'Custom schedule' });

  const purpose = kind === 'poll' ? 'The hours that suggested times come from.' : 'The hours that people can book.';
  return (
    <FormSelectRow
      control={control}
      name="scheduleId"
      label={kind === 'poll' ? 'Suggest times from' : 'Schedule'}
      hint={`${purpose} You can add schedules in Availability.`}
      options={options}
    />
  );
}
