import type { Schedule } from '../../src/domain/schedule';
import type { Automation } from '../../src/domain/settings';
import { CHAT_PACKAGE_NAME } from '../fakes/FakeInstalledAppsService';

export const MAIL_PACKAGE_NAME = 'example.mail';
export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

export function createSchedule(
  startTime: string,
  endTime: string,
  weekdays = EVERY_WEEKDAY,
): Schedule {
  return { id: `${startTime}-${endTime}`, weekdays, startTime, endTime, isEnabled: true };
}

export const NIGHT_SCHEDULE = createSchedule('22:00', '06:00');

/** Per-app mode, with the chat app as the only chosen app. */
export const CHAT_ONLY_AUTOMATION: Partial<Automation> = {
  isPerAppEnabled: true,
  chosenPackageNames: [CHAT_PACKAGE_NAME],
};
