export { NewMeetingTypeScreen as default } from '../../../../features/meeting-types/editor/meeting-type-editor';
