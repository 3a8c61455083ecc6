export const settings = {
  title: 'Settings',
  version: 'Version',
  saveFailed: 'Could not save. Storage may be full. Your change holds until the app closes.',
  language: {
    title: 'Language',
    system: 'Same as phone',
    note: 'Languages other than English are machine-translated.',
  },
  privacy: {
    title: 'Privacy',
    crashReports: 'Send crash reports',
    crashReportsDescription:
      'App version, phone model, start-up time, where it failed and recent on/off changes',
    promise: 'Your pictures, presets and app names never leave this phone. There is no account.',
  },
  permissions: {
    title: 'Permissions',
    allow: 'Allow: {{title}}',
    granted: 'Allowed: {{title}}',
    overlay: { title: 'Appear over apps', purpose: 'Required to draw the pattern' },
    notifications: { title: 'Notifications', purpose: 'For the controls in the shade' },
    exactAlarm: { title: 'Alarms', purpose: 'Only for schedules' },
    usageAccess: { title: 'Usage access', purpose: 'Only for rules about apps' },
    writeSettings: { title: 'System settings', purpose: 'Only for brightness lock' },
    unrestrictedBattery: { title: 'Unrestricted battery', purpose: 'Keeps automations running' },
  },
  safety: {
    title: 'Safety note',
    description: 'What the filter can and cannot do',
    protection: {
      title: 'It makes reading harder, not impossible',
      text: 'Protection depends on the viewing angle and the brightness, and is weaker than a privacy film. A close neighbour or a camera can still read your screen.',
    },
    uncovered: {
      title: 'Some things stay in view',
      text: 'The keyboard, the notification shade and apps that hide overlays are covered only with Full coverage. The lock screen never is.',
    },
    ignoredTaps: {
      title: 'Some buttons ignore taps',
      text: 'Buttons such as Install or Allow do not work under any overlay. Pause the filter, then tap them.',
    },
    screenshots: {
      title: 'Screenshots include the pattern',
      text: 'So do screen recordings. Pause the filter first.',
    },
    widget: {
      title: 'The widget can lag',
      text: 'After Android stops the app, the widget may still show On. A tap turns the filter back on.',
    },
    restart: {
      title: 'A restart is the way back',
      text: 'If the pattern is ever too strong to see through, restart your phone. The filter always starts off.',
    },
  },
  reset: {
    title: 'Reset all',
    description: 'Start again as after installing',
    question: 'Reset everything?',
    text: 'This turns the filter off and deletes your presets, patterns, schedules and settings. It cannot be undone.',
    confirm: 'Reset',
  },
  recovery: {
    title: 'This screen stopped working',
    text: 'Your settings are safe, and the filter keeps running as it was.',
  },
};
