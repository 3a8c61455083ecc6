export { SafetyNoteScreen as default } from '../features/settings/SafetyNoteScreen';
