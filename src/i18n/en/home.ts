export const home = {
  tab: 'Home',
  powerButton: {
    off: 'Turn the filter on',
    on: 'Turn the filter off',
    paused: 'Resume the filter',
  },
  pause: 'Pause {{minutes}} min',
  turnOff: 'Turn off',
  activePreset: 'Preset: {{name}}',
  customPreset: 'Custom',
  savePreset: 'Save a preset',
  permission: { title: 'One permission is missing', text: 'Allow it to appear over other apps.' },
  darkMode: {
    title: 'Your phone is in dark mode',
    text: 'Dark apps need about twice the strength to hide their text.',
    action: 'Use {{strength}}%',
  },
  notifications: {
    title: 'Notifications are off',
    text: 'Allow them to pause and adjust the filter from any app.',
  },
  tile: {
    title: 'Switch it from anywhere',
    text: 'Add the filter to Quick Settings, next to Wi-Fi.',
  },
};
