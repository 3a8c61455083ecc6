export { StrengthCalibrationScreen as default } from '../features/appearance/StrengthCalibrationScreen';
