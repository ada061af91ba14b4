export { ImportContactsScreen as default } from '../../../../features/clients/import/import-contacts-screen';
