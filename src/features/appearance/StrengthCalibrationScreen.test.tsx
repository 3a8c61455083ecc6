import {
  dragSlider,
  pressControl,
  renderOnboardedApp,
  runInAct,
} from '../../../dev/testing/renderApp';

async function openCalibration() {
  const phone = await renderOnboardedApp({}, '/appearance');
  await runInAct(() => phone.pressPowerButton(true));
  await pressControl('button', 'Find my strength');
  return phone;
}

test('does not draw the real overlay over the sample', async () => {
  expect((await openCalibration()).getOverlay()).toBeNull();
});

test('draws the real overlay at the strength that the user keeps', async () => {
  const phone = await openCalibration();
  await dragSlider('Strength', 0.4);
  await pressControl('button', 'Keep 40%');
  expect(phone.getOverlay().alpha).toBeCloseTo(0.38);
});

test('changes nothing when the user goes back', async () => {
  const phone = await openCalibration();
  await dragSlider('Strength', 0.4);
  await pressControl('button', 'Back');
  expect(phone.getSettings().strength.percent).toBe(30);
});
