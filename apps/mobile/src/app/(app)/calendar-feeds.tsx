export { CalendarFeedsScreen as default } from '../../features/calendar-feeds/calendar-feeds-screen';
