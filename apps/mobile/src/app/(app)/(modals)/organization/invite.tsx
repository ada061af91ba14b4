export { InviteScreen as default } from '../../../../features/organizations/invite-screen';
