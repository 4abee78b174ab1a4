import type { StoreApi } from 'zustand/vanilla';
import type { ById } from './types';

/** For plain data whose keys were written in the same order. */
export function isSame(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Sets or removes an entry. An equal value changes nothing, so nothing redraws. */
export function setEntry<Value>(store: StoreApi<ById<Value>>, id: string, value: Value | undefined): void {
  if (isSame(store.getState()[id], value))
    return;
  const entries = { ...store.getState() };
  if (value === undefined)
    delete entries[id];
  else
    entries[id] = value;
  store.setState(entries, true);
}
