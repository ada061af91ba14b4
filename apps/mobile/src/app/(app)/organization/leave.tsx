export { LeaveScreen as default } from '../../../features/organizations/removal/leave-screen';
