import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  enterText,
  pressControl,
  renderOnboardedApp,
  runInAct,
} from '../../../dev/testing/renderApp';

async function typeHour(hourText) {
  const phone = await renderOnboardedApp({}, '/schedule-editor');
  await runInAct(() => phone.setLocale({ uses24HourClock: false }));
  await pressControl('button', /Turns on/);
  await pressControl('button', 'Type the time');
  enterText('Hour', hourText);
  return phone;
}

test('stores a typed 12 AM as midnight', async () => {
  const phone = await typeHour('12');
  await pressControl('button', 'OK');
  await pressControl('button', 'Save');
  expect(phone.getSettings().schedules).toMatchObject([{ startTime: '00:00' }]);
});

test('leaves an emptied field empty', async () => {
  await typeHour('');
  expect(screen.getByLabelText('Hour')).toHaveDisplayValue('');
});

test('shows the valid range for an invalid hour', async () => {
  await typeHour('13');
  await pressControl('button', 'OK');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 12');
});

test('announces an error to TalkBack', async () => {
  await typeHour('0');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await pressControl('button', 'OK');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter 1 to 12');
});

test('keeps the typed time when the user returns to the dial', async () => {
  await typeHour('7');
  await pressControl('radio', 'PM');
  await pressControl('button', 'Use the clock face');
  await pressControl('button', 'OK');
  expect(screen.getByText(/7:00\sPM/)).toBeOnTheScreen();
});
