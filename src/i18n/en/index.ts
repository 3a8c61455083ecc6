import { appearance } from './appearance';
import { automation } from './automation';
import { common, patterns } from './common';
import { controls } from './controls';
import { home } from './home';
import { onboarding } from './onboarding';
import { presets } from './presets';
import { settings } from './settings';
import { notification, status } from './status';

export const en = {
  common,
  patterns,
  status,
  notification,
  onboarding,
  home,
  appearance,
  presets,
  automation,
  controls,
  settings,
};
