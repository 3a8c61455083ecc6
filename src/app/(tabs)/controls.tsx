export { ControlsScreen as default } from '../../features/controls/ControlsScreen';
