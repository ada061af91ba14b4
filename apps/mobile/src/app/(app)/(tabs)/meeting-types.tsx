export { MeetingTypesScreen as default } from '../../../features/meeting-types/meeting-types-screen';
