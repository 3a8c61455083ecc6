export const controls = {
  tab: 'Controls',
  title: 'Controls',
  outsideApp: 'Without opening the app',
  coverage: 'Coverage',
  button: {
    title: 'Floating button',
    show: 'Show the button',
    description: 'Tap to switch, hold to peek',
    size: 'Size',
    opacity: 'Opacity',
  },
  quickSettingsTile: {
    title: 'Quick Settings tile',
    description: 'One swipe, one tap',
    added: 'The tile is in Quick Settings',
    stepsTitle: 'Add the tile',
    step1: 'Swipe down twice from the top of the screen.',
    step2: 'Tap the pencil, or Edit.',
    step3: 'Drag Privacy Filter up among your tiles.',
  },
  widget: {
    title: 'Home screen widget',
    description: 'A single cell',
    added: 'The widget is on your home screen',
    stepsTitle: 'Add the widget',
    step1: 'Touch and hold an empty spot on your home screen.',
    step2: 'Tap Widgets.',
    step3: 'Drag Privacy Filter to where you want it.',
  },
  step: { title: 'Notification step', description: 'How much − and + change the strength' },
  accessibility: {
    title: 'Full coverage',
    description: 'Also covers the keyboard and notifications',
  },
  serviceLost: {
    title: 'Full coverage has stopped',
    text: 'Its service is off, so the ordinary filter took over. The keyboard and notifications are in view.',
  },
  consent: {
    introduction:
      'Android lets only an accessibility service draw over everything. Privacy Filter uses one for that alone: to show the pattern and the floating button.',
    covers: {
      title: 'It covers more',
      text: 'The keyboard, the notification shade and apps that hide overlays, up to full strength. The lock screen is never covered.',
    },
    readsNothing: {
      title: 'It reads nothing',
      text: 'The service asks for no window content and no events. It cannot see your screen or what you type.',
    },
    banking: {
      title: 'Some banking apps object',
      text: 'They refuse to open while any such service is enabled.',
    },
    revocable: {
      title: 'You can end it at any time',
      text: 'Switching it off in Controls disables the service itself.',
    },
    nextStep: 'On the next screen, choose Privacy Filter and turn it on.',
    agree: 'Agree and continue',
    decline: 'No, thanks',
  },
  confirmation: {
    question: 'Can you still read this?',
    countdown: 'Back to {{strength}}% in {{seconds}} s',
    yes: 'Yes',
    no: 'No',
  },
};
