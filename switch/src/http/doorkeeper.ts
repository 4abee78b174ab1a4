import type { Buffer } from 'node:buffer';
import type { StoredPassword } from '../storage/password-file';
import { createHash, timingSafeEqual } from 'node:crypto';
import { BoundedMap } from '../lib/bounded-map';
import { createQueue } from '../lib/queue';
import { matchesStored } from '../storage/password-file';

const MAX_WRONG_GUESSES = 10;
const GUESS_WINDOW_MS = 60_000;
const LOCKOUT_MS = 60_000;
const REMEMBERED_CLIENTS = 10_000;

function digestOf(password: string): Buffer {
  return createHash('sha256').update(password.normalize()).digest();
}

/** Checks passwords, and locks out clients that guess. It runs on real time, whatever the switch's clock does. */
export class Doorkeeper {
  readonly #stored: StoredPassword | null;
  #accepted: Buffer | null;
  readonly #hashTurn = createQueue();
  readonly #guessers = new BoundedMap<string, { wrongAt: number[]; lockedUntil: number }>(REMEMBERED_CLIENTS);

  constructor(password: string | StoredPassword) {
    this.#stored = typeof password === 'string' ? null : password;
    this.#accepted = typeof password === 'string' ? digestOf(password) : null;
  }

  secondsLockedOut(client: string): number {
    const lockedUntil = this.#guessers.get(client)?.lockedUntil;
    return lockedUntil ? Math.max(0, Math.ceil((lockedUntil - performance.now()) / 1000)) : 0;
  }

  /** True for the password once it has been accepted, at no more cost than a digest. */
  knows(guess: string): boolean {
    return this.#accepted !== null && timingSafeEqual(digestOf(guess), this.#accepted);
  }

  /** Guesses wait their turn, so a burst of them gets no more tries than a sequence. */
  judge(client: string, guess: string): Promise<'right' | 'wrong' | 'lockedOut'> {
    return this.#hashTurn(async () => {
      if (this.secondsLockedOut(client) > 0)
        return 'lockedOut';
      if (this.knows(guess) || (this.#stored && await matchesStored(guess, this.#stored))) {
        this.#accepted = digestOf(guess);
        return 'right';
      }
      const now = performance.now();
      const wrongAt = [...this.#guessers.get(client)?.wrongAt ?? [], now].filter(at => now - at < GUESS_WINDOW_MS);
      this.#guessers.set(client, { wrongAt, lockedUntil: wrongAt.length >= MAX_WRONG_GUESSES ? now + LOCKOUT_MS : 0 });
      return 'wrong';
    });
  }
}
