import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** Any of these may reject. */
export type Secrets = {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
};

export const secrets: Secrets = {
  get: key => getItemAsync(key),
  set: (key, value) => setItemAsync(key, value),
  remove: key => deleteItemAsync(key),
};
