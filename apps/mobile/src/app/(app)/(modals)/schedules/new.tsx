export { NewScheduleScreen as default } from '../../../../features/schedules/editor/schedule-editor';
