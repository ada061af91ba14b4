export { NewMeetingTypeScreen as default } from '../../../../features/meeting-types/editor/editor-screens';
