import { createTurnedOnPhone } from '../../dev/testing/TestPhone';
import { MS_PER_MINUTE } from '../domain/time';

const clearRegion = { leftPercent: 10, topPercent: 20, widthPercent: 60, heightPercent: 20 };

function createHandlePhone(settings) {
  return createTurnedOnPhone({
    settings: { appearance: { coverageArea: 'clearRegion', clearRegion }, ...settings },
  });
}

function moveHandle(phone, position, isReleased) {
  phone.sendEvent({ type: 'clearRegionHandleMoved', position, isReleased });
}

function getDrawnRegionTop(phone) {
  return phone.getOverlay().coveredRectangles[0].height;
}

describe('the clear-region handle', () => {
  it('is at the middle of the bottom edge of the region', () => {
    expect(createHandlePhone().getNativeState().clearRegionHandle.position).toEqual({
      xFraction: 0.4,
      yFraction: 0.4,
    });
  });

  it.each([
    ['in another area', { appearance: { coverageArea: 'band' } }],
    ['when it is switched off', { controls: { isClearRegionHandleEnabled: false } }],
  ])('is absent %s', (_, settings) => {
    expect(createHandlePhone(settings).getNativeState().clearRegionHandle).toBeNull();
  });

  it('is removed with the overlay', () => {
    const phone = createHandlePhone();

    phone.tapNotificationAction('pause');

    expect(phone.getNativeState().clearRegionHandle).toBeNull();
  });

  it('moves the region during the drag', () => {
    const phone = createHandlePhone();

    moveHandle(phone, { xFraction: 0.5, yFraction: 0.75 }, false);

    expect(getDrawnRegionTop(phone)).toBeCloseTo(0.55);
  });

  it('saves the position on release', () => {
    const phone = createHandlePhone();

    moveHandle(phone, { xFraction: 0.5, yFraction: 0.75 }, true);
    phone.restartProcess();

    expect(phone.getSettings().appearance.clearRegion).toEqual({
      ...clearRegion,
      leftPercent: 20,
      topPercent: 55,
    });
  });

  it('stops the region at the edges without shrinking it', () => {
    const phone = createHandlePhone();

    moveHandle(phone, { xFraction: 1, yFraction: 0 }, true);

    expect(phone.getSettings().appearance.clearRegion).toEqual({
      ...clearRegion,
      leftPercent: 40,
      topPercent: 0,
    });
  });

  it('discards a drag that the removal of the overlay interrupts', () => {
    const phone = createHandlePhone({ automation: { autoOffMinutes: 1 } });
    moveHandle(phone, { xFraction: 0.5, yFraction: 0.75 }, false);
    phone.advanceTime(MS_PER_MINUTE);

    phone.pressPowerButton(true);

    expect(getDrawnRegionTop(phone)).toBeCloseTo(0.2);
  });
});
