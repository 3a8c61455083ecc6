import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../services';

export function createKeyValueStore(): KeyValueStore {
  // Without `recover-on-error`, one checksum error makes MMKV discard every record.
  const mmkv = createMMKV({ id: 'settings', recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    getAllKeys: () => mmkv.getAllKeys(),
    setString: (key, value) => mmkv.set(key, value),
    remove: (key) => {
      mmkv.remove(key);
    },
  };
}
