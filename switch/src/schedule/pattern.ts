import type { Action } from '@light-timer/protocol';

/** Gives the minutes of a pattern's next step, which is an on step or an off step. */
export type Pattern = (on: boolean) => number;

/** FNV-1a of the seed, then Mulberry32. A change here changes every random pattern. */
function seededRandom(seed: string): () => number {
  let state = 0x811C9DC5;
  for (let index = 0; index < seed.length; index++)
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  return () => {
    state = (state + 0x6D2B79F5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function patternOf(action: Action, seed: string): Pattern {
  if (action.type === 'steady')
    return () => Infinity;
  if (action.type === 'fixed')
    return on => on ? action.onMin : action.offMin;
  const random = seededRandom(seed);
  return (on) => {
    const range = on ? action.onMinMax : action.offMinMax;
    return range[0] + Math.floor(random() * (range[1] - range[0] + 1));
  };
}
