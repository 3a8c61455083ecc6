export { ScheduleEditorScreen as default } from '../features/automation/ScheduleEditorScreen';
