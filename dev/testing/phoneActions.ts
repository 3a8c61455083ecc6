import * as fc from 'fast-check';

import type { SettingsChange } from '../../src/domain/settings';
import { MS_PER_MINUTE, serializeTimeOfDay } from '../../src/domain/time';
import type { NativeEventBody, Permissions } from '../../src/services/nativeContract';
import { CAMERA_PACKAGE_NAME, CHAT_PACKAGE_NAME } from '../fakes/FakeInstalledAppsService';
import { createSchedule, EVERY_WEEKDAY, MAIL_PACKAGE_NAME } from './sampleSettings';
import type { TestPhone } from './TestPhone';

/** One random thing that happens to a phone. */
export type PhoneAction =
  | { type: 'toggle'; isOn: boolean; isProcessDead: boolean }
  | { type: 'sendEvent'; event: NativeEventBody }
  | { type: 'setScreen'; isOn: boolean }
  | { type: 'showApps'; packageNames: string[] }
  | { type: 'tilt'; inclinationDegrees: number }
  | { type: 'commitSettings'; change: SettingsChange }
  | { type: 'setPermissions'; permissions: Partial<Permissions> }
  | { type: 'wait'; minutes: number; isProcessDead: boolean }
  | { type: 'shiftClock'; minutes: number }
  | { type: 'setZone'; timeZone: string }
  | { type: 'reboot' };

const isRarelyTrue = fc.constantFrom(false, false, false, true);
const isUsuallyTrue = isRarelyTrue.map((value) => !value);
const packageNames = fc.subarray([CHAT_PACKAGE_NAME, MAIL_PACKAGE_NAME, CAMERA_PACKAGE_NAME]);
const timeOfDay = fc.nat(47).map((halfHour) => serializeTimeOfDay(halfHour * 30));

const schedules = fc.uniqueArray(
  fc
    .tuple(timeOfDay, timeOfDay, fc.subarray(EVERY_WEEKDAY, { minLength: 1 }))
    .map((fields) => createSchedule(...fields)),
  { maxLength: 3, selector: ({ id }) => id },
);

const automation = fc.record({
  autoOffMinutes: fc.constantFrom(0, 0, 1, 5, 30, 240),
  turnsOffWithScreen: fc.boolean(),
  turnsOnWithScreen: fc.boolean(),
  isPerAppEnabled: isRarelyTrue,
  chosenPackageNames: packageNames,
  excludedPackageNames: packageNames,
  isTiltEnabled: fc.boolean(),
});

const strength = fc.record({ percent: fc.constantFrom(0, 30, 60, 100) });

export const settingsArbitrary: fc.Arbitrary<SettingsChange> = fc.record({
  schedules,
  automation,
  strength,
});

const events = fc.constantFrom<NativeEventBody>(
  { type: 'pauseRequested' },
  { type: 'peekStarted' },
  { type: 'peekEnded' },
  { type: 'strengthStepRequested', direction: 'decrease' },
  { type: 'failureOccurred', reason: 'window' },
);

const waitAction = fc.record({
  type: fc.constant('wait'),
  minutes: fc.constantFrom(0, 1, 4, 5, 30, 90, 480, 1440),
  isProcessDead: isRarelyTrue,
});

export const phoneActionArbitrary: fc.Arbitrary<PhoneAction> = fc.oneof(
  { arbitrary: waitAction, weight: 4 },
  {
    arbitrary: fc.record({
      type: fc.constant('toggle'),
      isOn: isUsuallyTrue,
      isProcessDead: isRarelyTrue,
    }),
    weight: 2,
  },
  { arbitrary: fc.record({ type: fc.constant('sendEvent'), event: events }), weight: 3 },
  { arbitrary: fc.record({ type: fc.constant('setScreen'), isOn: fc.boolean() }), weight: 2 },
  fc.record({ type: fc.constant('showApps'), packageNames }),
  fc.record({ type: fc.constant('tilt'), inclinationDegrees: fc.nat(180) }),
  fc.record({
    type: fc.constant('commitSettings'),
    change: fc.oneof(fc.record({ schedules }), fc.record({ automation }), fc.record({ strength })),
  }),
  fc.record({
    type: fc.constant('setPermissions'),
    permissions: fc.record({ overlay: isUsuallyTrue, usageAccess: isUsuallyTrue }),
  }),
  fc.record({ type: fc.constant('shiftClock'), minutes: fc.constantFrom(-1440, -60, -2, 60) }),
  fc.record({
    type: fc.constant('setZone'),
    timeZone: fc.constantFrom('Europe/Berlin', 'Asia/Kolkata', 'America/Los_Angeles'),
  }),
  fc.record({ type: fc.constant('reboot') }),
);

/** `passTime` decides whether alarms are delivered during a wait. */
export function performAction(
  phone: TestPhone,
  action: PhoneAction,
  passTime: (durationMs: number) => void,
): void {
  if ('isProcessDead' in action && action.isProcessDead) phone.killProcess();
  switch (action.type) {
    case 'toggle':
      return phone.sendEvent({ type: 'toggleRequested', isOn: action.isOn, source: 'widget' });
    case 'sendEvent':
      return phone.sendEvent(action.event);
    case 'setScreen':
      if (!action.isOn) return phone.turnScreenOff();
      phone.turnScreenOn();
      return phone.unlockDevice();
    case 'showApps':
      return phone.showApps(...action.packageNames);
    case 'tilt':
      return phone.setInclination(action.inclinationDegrees);
    case 'commitSettings':
      return phone.commitSettings(action.change);
    case 'setPermissions':
      return phone.setPermissions(action.permissions);
    case 'wait':
      return passTime(action.minutes * MS_PER_MINUTE);
    case 'shiftClock':
      return phone.setClock(phone.services.clock.nowMs + action.minutes * MS_PER_MINUTE);
    case 'setZone':
      return phone.setLocale({ timeZone: action.timeZone });
    case 'reboot':
      return phone.rebootDevice();
  }
}
