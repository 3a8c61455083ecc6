export { AccessibilityConsentScreen as default } from '../features/controls/AccessibilityConsentScreen';
