import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderOnboardedApp, runInAct } from '../../../dev/testing/renderApp';

async function openPicker({ automation = {}, installedApps = {} } = {}) {
  const phone = await renderOnboardedApp({ settings: { automation } }, '/automation');
  Object.assign(phone.services.installedApps, installedApps);
  await pressControl('switch', /Only in chosen apps/);
  return phone;
}

function searchFor(query) {
  fireEvent.changeText(screen.getByPlaceholderText('Search apps'), query);
}

describe('without usage access', () => {
  async function requestUsageAccess() {
    const phone = await renderOnboardedApp({ permissions: { usageAccess: false } }, '/automation');
    await pressControl('switch', /Only in chosen apps/);
    await pressControl('button', 'Open settings');
    return phone;
  }

  test('leaves per-app mode off and opens the usage access screen', async () => {
    const phone = await requestUsageAccess();
    expect(phone.services.permissions.openedScreens).toEqual(['usageAccess']);
    expect(phone.getSettings().automation.isPerAppEnabled).toBe(false);
  });

  test('opens the picker when the user returns with it', async () => {
    const phone = await requestUsageAccess();
    await runInAct(() => phone.setPermissions({ usageAccess: true }));
    expect(screen.getByRole('heading', { name: 'No apps chosen' })).toBeOnTheScreen();
  });
});

test('stores each chosen app', async () => {
  const phone = await openPicker();
  await pressControl('checkbox', 'Bank');
  await pressControl('checkbox', 'Chat');
  expect(phone.getSettings().automation.chosenPackageNames).toEqual([
    'example.bank',
    'example.chat',
  ]);
});

test('lists chosen apps first', async () => {
  await openPicker({ automation: { chosenPackageNames: ['example.photos'] } });
  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Photos/);
});

test('does not move a row when it is chosen', async () => {
  await openPicker();
  await pressControl('checkbox', 'Chat');
  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Bank/);
});

test('searches without regard to case and accents', async () => {
  await openPicker();
  searchFor('CAFE');
  expect(screen.getByRole('checkbox')).toHaveTextContent(/Café Finder/);
});

test('has a state for a search without a match', async () => {
  await openPicker();
  searchFor('zebra');
  expect(screen.getByText('No app has “zebra” in its name.')).toBeOnTheScreen();
});

test('has a loading state', async () => {
  await openPicker({ installedApps: { behavior: 'hang' } });
  expect(screen.getByText('Finding your apps…')).toBeOnTheScreen();
});

test('loads the apps again after a failure', async () => {
  const phone = await openPicker({ installedApps: { behavior: 'reject' } });
  phone.services.installedApps.behavior = 'resolve';
  await pressControl('button', 'Try again');
  expect(screen.getByRole('checkbox', { name: 'Bank' })).toBeOnTheScreen();
});

test('mounts only the first rows of 500 apps', async () => {
  const apps = Array.from({ length: 500 }, (_, index) => ({
    packageName: `example.app${index}`,
    label: `App ${index}`,
    iconUri: null,
    role: null,
  }));
  await openPicker({ installedApps: { apps } });
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(20);
});

test('suggests the camera and the dialer as apps that are never covered', async () => {
  await renderOnboardedApp({}, '/excluded-apps');
  const [firstRow, secondRow] = screen.getAllByRole('checkbox');
  expect(firstRow).toHaveTextContent(/CameraSuggested/);
  expect(secondRow).toHaveTextContent(/PhoneSuggested/);
});
