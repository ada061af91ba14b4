export { AgendaScreen as default } from '../../../features/bookings/agenda/agenda-screen';
