export { PasswordEditor as default } from '../../../features/settings/password/password-editor';
