import type { StoreApi } from 'zustand/vanilla';
import type { Damage } from './types';
import type { Storage } from '@/lib/storage';
import { createStore } from 'zustand/vanilla';

const STORAGE_VERSION = 1;

export type Entry = readonly [key: string, data: unknown];

/** Versioned JSON documents in the phone's storage. What cannot be read is never written over. */
export type Shelf = {
  damage: StoreApi<readonly Damage[]>;
  /** True while some value in memory is newer than the stored one, because a write failed. */
  isBehind: StoreApi<boolean>;
  /** Undefined when there is none, or `decode` throws. */
  read: <Value>(key: string, part: Damage['part'], decode: (data: unknown) => Value) => Value | undefined;
  /** Stores all or none, and says which. For the user's own changes. */
  commit: (entries: readonly Entry[]) => boolean;
  /** For what a switch reported, which holds in memory even if it cannot be stored. */
  keep: (key: string, data: unknown) => boolean;
  remove: (key: string) => void;
  dismissDamage: () => void;
};

const PARTS = ['switches', 'groups', 'settings', 'queue', 'cache'] as const;

function succeeds(action: () => void): boolean {
  try {
    action();
    return true;
  }
  catch {
    return false;
  }
}

export function createShelf(storage: Storage): Shelf {
  const damage = createStore<readonly Damage[]>(() => PARTS
    .filter(part => storage.get(`undismissed.${part}`) !== undefined)
    .map(part => ({ part, cause: 'unreadable' })));
  const isBehind = createStore(() => false);
  const untouchable = new Set<string>();
  const behind = new Set<string>();

  function report(found: Damage): void {
    // A cache is first read while a screen renders, when no store may change.
    void Promise.resolve().then(() => {
      if (!damage.getState().some(({ part, cause }) => part === found.part && cause === found.cause))
        damage.setState([...damage.getState(), found], true);
    });
  }

  function setAside(key: string, part: Damage['part'], text: string): void {
    let copy = 1;
    while (storage.get(`damaged.${key}.${copy}`) !== undefined)
      copy++;
    const isMoved = succeeds(() => {
      storage.set(`undismissed.${part}`, '1');
      storage.set(`damaged.${key}.${copy}`, text);
      storage.remove(key);
    });
    if (!isMoved)
      untouchable.add(key);
    report({ part, cause: 'unreadable' });
  }

  function write(key: string, data: unknown): boolean {
    return !untouchable.has(key) && succeeds(() => storage.set(key, JSON.stringify({ version: STORAGE_VERSION, data })));
  }

  function remove(key: string): void {
    if (!untouchable.has(key))
      succeeds(() => storage.remove(key));
  }

  return {
    damage,
    isBehind,
    remove,
    read(key, part, decode) {
      const text = storage.get(key);
      if (text === undefined)
        return undefined;
      try {
        const { version, data } = JSON.parse(text);
        if (version === STORAGE_VERSION)
          return decode(data);
        if (version > STORAGE_VERSION) {
          untouchable.add(key);
          report({ part, cause: 'newer' });
          return undefined;
        }
      }
      catch {}
      setAside(key, part, text);
      return undefined;
    },
    commit(entries) {
      const undo: (() => void)[] = [];
      for (const [key, data] of entries) {
        const before = storage.get(key);
        if (!write(key, data)) {
          undo.reverse().forEach(succeeds);
          return false;
        }
        undo.push(() => (before === undefined ? storage.remove(key) : storage.set(key, before)));
      }
      return true;
    },
    keep(key, data) {
      const isStored = write(key, data);
      if (isStored)
        behind.delete(key);
      else
        behind.add(key);
      isBehind.setState(behind.size > 0);
      return isStored;
    },
    dismissDamage() {
      PARTS.forEach(part => remove(`undismissed.${part}`));
      damage.setState([], true);
    },
  };
}
