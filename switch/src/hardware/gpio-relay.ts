import type { Holder, Line, LineAddress } from './gpio-tools';
import type { Relay } from './types';
import { setTimeout } from 'node:timers/promises';
import { messageOf } from '../lib/errors';
import { createQueue } from '../lib/queue';
import { findLine, hold } from './gpio-tools';

/** `gpioset` reports no success, but exits at once if it cannot have the line. */
const PROOF_MS = 150;
/** After a refusal, long enough for even a very busy board to refuse again. */
const WARY_PROOF_MS = 1000;

function gpiosetArgs(line: Line, address: LineAddress, on: boolean): string[] {
  const polarity = line.activeLow ? ['--active-low'] : [];
  return address.version === 1
    ? ['--mode=signal', ...polarity, address.chip, `${address.offset}=${Number(on)}`]
    : [...polarity, `${line.name}=${Number(on)}`];
}

export class GpioRelay implements Relay {
  on = false;
  readonly #line: Line;
  readonly #turn = createQueue();
  #address: LineAddress | null = null;
  #holder: Holder | null = null;
  #wasRefused = false;
  #isClosed = false;

  constructor(line: Line) {
    this.#line = line;
  }

  async set(on: boolean): Promise<void> {
    if (this.#isClosed)
      throw new Error('the switch is shutting down.');
    await this.#turn(() => this.#hold(on));
  }

  isHeld(): boolean {
    return this.#holder?.isAlive() ?? false;
  }

  close(): Promise<void> {
    this.#isClosed = true;
    return this.#turn(async () => {
      // A Raspberry Pi keeps a released line at its last level.
      await this.#hold(false).catch((error) => {
        throw new Error(`The relay cannot be turned off: ${messageOf(error)}`);
      });
      await this.#holder?.release();
    });
  }

  async #hold(on: boolean): Promise<void> {
    this.#address ??= await findLine(this.#line.name);
    await this.#holder?.release();
    const holder = hold('gpioset', gpiosetArgs(this.#line, this.#address, on));
    this.#holder = holder;
    const earlyEnd = await Promise.race([holder.ended, setTimeout(this.#wasRefused ? WARY_PROOF_MS : PROOF_MS, null)]);
    this.#wasRefused = earlyEnd !== null;
    if (earlyEnd) {
      this.#address = null;
      throw new Error(earlyEnd.reason);
    }
    const before = this.on;
    this.on = on;
    // On a busy board, the refusal may come after the time allowed for it.
    void holder.ended.then(({ gaveUp }) => {
      if (gaveUp) {
        this.on = before;
        this.#wasRefused = true;
      }
    });
  }
}
