export { OrganizationScreen as default } from '../../../features/organizations/organization-screen';
