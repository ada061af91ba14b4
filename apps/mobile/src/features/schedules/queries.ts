import { endpoints } from '@repo/contracts';
import { useApiMutation, type ApiMutation } from '../../api/use-api-mutation';
import { useApiQuery, type ApiQuery } from '../../api/use-api-query';

export function useSchedulesQuery(options?: { refetchOnMount: 'always' }): ApiQuery<typeof endpoints.listSchedules> {
  return useApiQuery('schedules', endpoints.listSchedules, {}, { isPersisted: true, ...options });
}

export function useHolidayCountriesQuery(): ApiQuery<typeof endpoints.listHolidayCountries> {
  return useApiQuery('schedules', endpoints.listHolidayCountries, {});
}

/** Disabled while `countryCode` is empty. */
export function useHolidaysQuery(countryCode: string): ApiQuery<typeof endpoints.listHolidays> {
  return useApiQuery('schedules', endpoints.listHolidays, { params: { countryCode } }, { enabled: countryCode !== '' });
}

export function useCreateScheduleMutation(): ApiMutation<typeof endpoints.createSchedule> {
  return useApiMutation(endpoints.createSchedule, { invalidates: ['schedules'] });
}

export function useUpdateScheduleMutation(): ApiMutation<typeof endpoints.updateSchedule> {
  return useApiMutation(endpoints.updateSchedule, { invalidates: ['schedules', 'slots'] });
}

export function useDeleteScheduleMutation(): ApiMutation<typeof endpoints.deleteSchedule> {
  return useApiMutation(endpoints.deleteSchedule, { invalidates: ['schedules'] });
}

/** It writes nothing, but is a mutation because it runs once, as a step of saving. */
export function useListAffectedBookingsMutation(): ApiMutation<typeof endpoints.listAffectedBookings> {
  return useApiMutation(endpoints.listAffectedBookings);
}
