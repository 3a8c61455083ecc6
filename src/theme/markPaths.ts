const SHIELD =
  'M11.3 2.13A2 2 0 0 1 12.7 2.13L19.2 4.57A2 2 0 0 1 20.5 6.44V11.2C20.5 16.1 17.3 20.2 12.6 21.9' +
  'A1.8 1.8 0 0 1 11.4 21.9C6.7 20.2 3.5 16.1 3.5 11.2V6.44A2 2 0 0 1 4.8 4.57Z';
const INTERIOR = 'M12 4L18.5 6.44V11.2C18.5 15.2 15.9 18.5 12 20C8.1 18.5 5.5 15.2 5.5 11.2V6.44Z';
const INTERIOR_RIGHT_HALF = 'M12 4L18.5 6.44V11.2C18.5 15.2 15.9 18.5 12 20Z';
const PAUSE_BARS = 'M9 9A1 1 0 0 1 11 9V14A1 1 0 0 1 9 14ZM13 9A1 1 0 0 1 15 9V14A1 1 0 0 1 13 14Z';

/**
 * SVG path data of the app's mark, for a 24×24 viewBox and the even-odd fill rule.
 * `npm run icons` writes the Android drawables and the launcher icon from these paths.
 */
export const MARK_PATHS: Record<'off' | 'on' | 'paused', string> = {
  off: SHIELD + INTERIOR,
  on: SHIELD + INTERIOR_RIGHT_HALF,
  paused: SHIELD + INTERIOR + PAUSE_BARS,
};
