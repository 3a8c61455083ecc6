import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderOnboardedApp, runInAct } from '../../../dev/testing/renderApp';
import { createSchedule, NIGHT_SCHEDULE } from '../../../dev/testing/sampleSettings';

const WORKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const renderSchedules = (schedules = [], permissions = {}) =>
  renderOnboardedApp({ settings: { schedules }, permissions }, '/automation');

async function addSchedule() {
  await pressControl('button', 'Add schedule');
  await pressControl('button', 'Save');
}

test('has an empty state', async () => {
  await renderSchedules();
  expect(screen.getByRole('heading', { name: 'No schedules' })).toBeOnTheScreen();
});

test('opens one editor on a double tap', async () => {
  await renderSchedules();
  const button = screen.getByRole('button', { name: 'Add schedule' });
  await runInAct(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await pressControl('button', 'Back');
  expect(screen.getByRole('heading', { name: 'No schedules' })).toBeOnTheScreen();
});

test('stores the chosen weekdays', async () => {
  const phone = await renderSchedules();
  await pressControl('button', 'Add schedule');
  await pressControl('checkbox', 'Friday');
  await pressControl('checkbox', 'Sunday');
  await pressControl('button', 'Save');
  expect(phone.getSettings().schedules).toMatchObject([{ weekdays: [0, 1, 2, 3, 4] }]);
});

test('cannot save without a weekday', async () => {
  await renderSchedules();
  await pressControl('button', 'Add schedule');
  for (const name of WORKDAY_NAMES) await pressControl('checkbox', name);
  expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('starts the week on the phone’s first day', async () => {
  const phone = await renderSchedules();
  await runInAct(() => phone.setLocale({ firstWeekday: 6 }));
  await pressControl('button', 'Add schedule');
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Saturday');
});

test('follows the phone’s 12-hour setting', async () => {
  const phone = await renderSchedules([NIGHT_SCHEDULE]);
  await runInAct(() => phone.setLocale({ uses24HourClock: false }));
  expect(screen.getByText(/10:00\sPM – 6:00\sAM/)).toBeOnTheScreen();
});

test('asks before it discards an edit', async () => {
  await renderSchedules([NIGHT_SCHEDULE]);
  await pressControl('button', /^22:00/);
  await pressControl('checkbox', 'Monday');
  await pressControl('button', 'Back');
  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

test('disables a schedule with its switch', async () => {
  const phone = await renderSchedules([NIGHT_SCHEDULE]);
  await pressControl('switch', /^22:00/);
  expect(phone.getNativeState().nextAlarmAtMs).toBeNull();
});

test('deletes a schedule', async () => {
  const phone = await renderSchedules([NIGHT_SCHEDULE]);
  await pressControl('button', /^22:00/);
  await pressControl('button', 'Delete');
  expect(phone.getSettings().schedules).toEqual([]);
});

test('restores a deleted schedule on Undo', async () => {
  const phone = await renderSchedules([NIGHT_SCHEDULE]);
  await pressControl('button', /^22:00/);
  await pressControl('button', 'Delete');
  await pressControl('button', 'Undo');
  expect(phone.getSettings().schedules).toEqual([NIGHT_SCHEDULE]);
});

test('asks for exact alarms with the first schedule only', async () => {
  const phone = await renderSchedules([], { exactAlarm: false });
  await addSchedule();
  await addSchedule();
  expect(phone.services.permissions.openedScreens).toEqual(['exactAlarm']);
});

test('shows a hint while a schedule lacks exact alarms', async () => {
  await renderSchedules([NIGHT_SCHEDULE], { exactAlarm: false });
  expect(screen.getByText('Schedules may run late')).toBeOnTheScreen();
});

test('offers the battery settings once the first automation is saved', async () => {
  const phone = await renderSchedules([], { unrestrictedBattery: false });
  await addSchedule();
  await pressControl('button', 'Battery settings');
  expect(phone.services.permissions.openedScreens).toEqual(['unrestrictedBattery']);
});

test('explains the limit of 50 schedules', async () => {
  await renderSchedules(
    Array.from({ length: 50 }, (_, index) => createSchedule(`01:${10 + index}`, '03:00')),
  );
  await pressControl('button', 'Add schedule');
  expect(screen.getByText(/You have 50 schedules/)).toBeOnTheScreen();
});
