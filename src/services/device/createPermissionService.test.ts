import { PermissionsAndroid } from 'react-native';

import { InMemoryKeyValueStore } from '../../../dev/fakes/InMemoryKeyValueStore';
import { createPermissionService } from './createPermissionService';

function createSubject({ apiLevel = 33, isEnabled = false, isHeld = false, results = [] } = {}) {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isHeld);
  const request = jest.spyOn(PermissionsAndroid, 'request');
  request.mockImplementation(async () => results.shift());
  const openedScreens = [];
  const keyValueStore = new InMemoryKeyValueStore();
  const service = createPermissionService({
    apiLevel,
    keyValueStore,
    getDeviceState: () => ({ permissions: { notifications: isEnabled } }),
    openSystemSettings: async (screen) => void openedScreens.push(screen),
  });
  return { service, request, openedScreens, keyValueStore };
}

afterEach(() => jest.restoreAllMocks());

it('opens the settings screen of a permission that has no dialog', async () => {
  const { service, openedScreens } = createSubject();

  await service.requestPermission('overlay');

  expect(openedScreens).toEqual(['overlay']);
});

it.each(['granted', 'denied', 'never_ask_again'])(
  'shows only the dialog when the first notification request results in %s',
  async (result) => {
    const { service, request, openedScreens } = createSubject({ results: [result] });

    await service.requestPermission('notifications');

    expect(request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
    expect(openedScreens).toEqual([]);
  },
);

it('opens the settings screen for the request after the second refusal, and not before', async () => {
  const results = ['denied', 'never_ask_again', 'never_ask_again'];
  const { service, openedScreens } = createSubject({ results });

  await service.requestPermission('notifications');
  await service.requestPermission('notifications');
  expect(openedScreens).toEqual([]);

  await service.requestPermission('notifications');
  expect(openedScreens).toEqual(['notifications']);
});

it.each([
  ['before Android 13', { apiLevel: 32 }],
  ['when the permission is held and notifications are still blocked', { isHeld: true }],
])('opens the notification settings %s', async (_name, options) => {
  const { service, request, openedScreens } = createSubject(options);

  await service.requestPermission('notifications');

  expect(request).not.toHaveBeenCalled();
  expect(openedScreens).toEqual(['notifications']);
});

it('opens nothing when notifications are enabled', async () => {
  const { service, openedScreens } = createSubject({ apiLevel: 32, isEnabled: true });

  await service.requestPermission('notifications');

  expect(openedScreens).toEqual([]);
});

it('completes a notification request on a full disk', async () => {
  const { service, keyValueStore } = createSubject({ results: ['granted'] });
  keyValueStore.isFull = true;

  await expect(service.requestPermission('notifications')).resolves.toBeUndefined();
});
