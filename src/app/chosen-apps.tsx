export { ChosenAppsScreen as default } from '../features/automation/AppPickerScreen';
