import { createMMKV } from 'react-native-mmkv';

/** `set` throws when the value could not be stored. */
export type Storage = {
  get: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
};

export function openStorage(): Storage {
  // By default MMKV answers a failed checksum by discarding everything.
  const mmkv = createMMKV({ id: 'light-timer', recoveryStrategy: 'recover-on-error' });
  return {
    get: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: key => void mmkv.remove(key),
  };
}
