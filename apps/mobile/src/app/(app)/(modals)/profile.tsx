export { ProfileEditor as default } from '../../../features/settings/profile-editor';
