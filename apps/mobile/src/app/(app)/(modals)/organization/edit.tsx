export { OrganizationEditor as default } from '../../../../features/organizations/organization-editor';
