export { PatternEditorScreen as default } from '../features/appearance/PatternEditorScreen';
