export const onboarding = {
  skip: 'Skip',
  grant: 'Grant',
  next: 'Next',
  start: 'Get started',
  progress: 'Step {{step}} of {{total}}',
  permission: {
    title: 'Easy for you to read, harder for others',
    text: 'The filter lays a pattern over your apps. Android asks you to allow that once.',
    note: 'Nothing on your screen is read.',
  },
  power: {
    title: 'One tap turns it on',
    text: 'Tap the big button on Home. Your taps go through the pattern, so apps work as usual.',
    note: 'The keyboard, notifications and the lock screen are not covered.',
  },
  appearance: {
    title: 'Make it yours',
    text: 'Choose a pattern and its strength on the Look tab, or make one from a picture.',
    note: 'Start light, then raise it as far as you find comfortable.',
  },
};
