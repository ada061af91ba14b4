export { AvailabilityScreen as default } from '../../../features/schedules/availability-screen';
