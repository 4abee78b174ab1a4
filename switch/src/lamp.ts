import type { Relay } from './hardware/types';
import type { Outlook, Override } from './schedule/override';
import type { Schedule } from './schedule/schedule';
import { messageOf, Refusal } from './lib/errors';
import { hasEnded, outlookAt } from './schedule/override';

/** Keeps the relay where schedule and override want it. The caller moves it one call at a time. */
export class Lamp {
  problem: string | null = null;
  override: Override | null;
  schedule: Schedule;
  readonly #relay: Relay;
  /** The override is known not to have ended by then. */
  #checkedAt: number;

  constructor(relay: Relay, schedule: Schedule, override: Override | null) {
    this.#relay = relay;
    this.schedule = schedule;
    this.override = override;
    this.#checkedAt = override?.since ?? 0;
  }

  get on(): boolean {
    return this.#relay.on;
  }

  /** Ends the override if its boundary has passed. */
  reach(now: number): void {
    if (this.override && hasEnded(this.override, this.schedule, { checkedAt: this.#checkedAt, now }))
      this.override = null;
    this.#checkedAt = now;
  }

  /** Makes a running override count its boundary from `now`. */
  renewOverride(now: number): void {
    this.reach(now);
    if (this.override)
      this.override = { on: this.override.on, since: now };
  }

  /** A failure shows in `problem`, and the next call tries again. */
  async follow(now: number): Promise<void> {
    this.reach(now);
    await this.#drive(this.override?.on ?? this.schedule.isOn(now)).catch(() => {});
  }

  async setByHand(on: boolean, now: number): Promise<void> {
    this.reach(now);
    await this.#drive(on);
    if (this.override?.on !== on)
      this.override = { on, since: now };
  }

  outlook(now: number): Outlook {
    const outlook = outlookAt(now, this.schedule, this.override);
    return this.problem ? { ...outlook, changeAt: null } : outlook;
  }

  async #drive(on: boolean): Promise<void> {
    if (on === this.on && !this.problem && this.#relay.isHeld())
      return;
    try {
      await this.#relay.set(on);
      this.problem = null;
    }
    catch (error) {
      this.problem = `The relay cannot be switched: ${messageOf(error)}`;
      throw new Refusal('relay', this.problem);
    }
  }
}
