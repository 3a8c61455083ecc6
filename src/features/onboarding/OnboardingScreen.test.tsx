import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp, runInAct } from '../../../dev/testing/renderApp';
import { TestPhone } from '../../../dev/testing/TestPhone';

async function renderFreshInstall() {
  const phone = new TestPhone({ permissions: { overlay: false } });
  await renderApp(phone);
  return phone;
}

async function grantPermission(phone) {
  await pressControl('button', 'Grant');
  await runInAct(() => phone.setPermissions({ overlay: true }));
}

test('opens the overlay permission screen on Grant', async () => {
  const phone = await renderFreshInstall();
  await pressControl('button', 'Grant');
  expect(phone.services.permissions.openedScreens).toEqual(['overlay']);
});

test('moves to the second card when the user returns with the permission', async () => {
  await grantPermission(await renderFreshInstall());
  expect(screen.getByRole('heading', { name: 'One tap turns it on' })).toBeOnTheScreen();
});

test('offers Grant again when the user returns without the permission', async () => {
  const phone = await renderFreshInstall();
  await pressControl('button', 'Grant');
  await runInAct(() => phone.setPermissions({ overlay: false }));
  expect(screen.getByRole('button', { name: 'Grant' })).toBeOnTheScreen();
});

describe('when scrolling stops', () => {
  async function stopScrollingAt(x) {
    await renderFreshInstall();
    const pager = screen.getByTestId('onboarding-pager');
    fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
    fireEvent(pager, 'momentumScrollEnd', { nativeEvent: { contentOffset: { x } } });
  }

  test('moves to the card at that offset', async () => {
    await stopScrollingAt(400);
    expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
  });

  test('ignores an offset between two cards', async () => {
    await stopScrollingAt(250);
    expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
  });
});

test('leads to Home after the third card', async () => {
  await grantPermission(await renderFreshInstall());
  await pressControl('button', 'Next');
  await pressControl('button', 'Get started');
  expect(screen.getByRole('button', { name: 'Turn the filter on' })).toBeOnTheScreen();
});

test('reaches "Find my strength" from the third card', async () => {
  await grantPermission(await renderFreshInstall());
  await pressControl('button', 'Next');
  await pressControl('button', 'Find my strength');
  expect(screen.getByRole('button', { name: 'Keep 30%' })).toBeOnTheScreen();
});

test('shows the permission banner on Home after Skip', async () => {
  await renderFreshInstall();
  await pressControl('button', 'Skip');
  expect(screen.getByText('One permission is missing')).toBeOnTheScreen();
});

test('opens App info from the help for a greyed-out switch', async () => {
  const phone = await renderFreshInstall();
  await pressControl('button', 'Switch greyed out?');
  await pressControl('button', 'Open App info');
  expect(phone.services.permissions.openedScreens).toEqual(['appInfo']);
});
