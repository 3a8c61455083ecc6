export { ExcludedAppsScreen as default } from '../features/automation/AppPickerScreen';
