export { NewOrganizationScreen as default } from '../../../../features/organizations/new-organization-screen';
