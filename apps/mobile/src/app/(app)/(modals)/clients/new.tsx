export { NewClientScreen as default } from '../../../../features/clients/editor/client-editor';
