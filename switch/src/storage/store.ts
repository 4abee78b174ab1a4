import type { Location, Rule } from '@light-timer/protocol';
import type { Override } from '../schedule/override';
import type { DataFolder } from './data-folder';
import type { Device } from './identity';
import type { StoredPassword } from './password-file';
import { deviceOnBoard } from './identity';
import { PASSWORD_FILE, readPassword } from './password-file';

const RULES_FOLDER = 'rules';
const DEVICE_FILE = 'device.json';
const LOCATION_FILE = 'location.json';
const OVERRIDE_FILE = 'override.json';
/** Keeps the counters for changes that leave no file of their own, such as a deletion. */
const COUNTERS_FILE = 'counters.json';
const RECOVERY_JUMP = 1_000_000;

type RuleFile = { revision: number; rule: Rule };
type LocationFile = { revision: number; location: Location };
type CountersFile = { revision: number; lastUpdatedAt: number };

/** Capitals are marked, since some file systems take `a` and `A` for one name. */
function ruleFile(id: string): string {
  return `${RULES_FOLDER}/${id.replace(/[A-Z]/g, '+$&')}.json`;
}

/**
 * What the data folder holds. Each change is one file, which carries its revision, and shows
 * here only once it is on disk. The caller makes one change at a time.
 */
export class Store {
  readonly folder: DataFolder;
  readonly rules = new Map<string, Rule>();
  readonly password: StoredPassword | null;
  readonly device: Device;
  location: Location | null;
  override: Override | null;
  revision: number;
  lastUpdatedAt: number;
  #needsRewrite: boolean;

  constructor(folder: DataFolder, board: string | null) {
    const storedDevice = folder.readWithSpare<Device>(DEVICE_FILE);
    const counters = folder.read<CountersFile>(COUNTERS_FILE);
    const located = folder.readWithSpare<LocationFile>(LOCATION_FILE);
    this.folder = folder;
    this.device = deviceOnBoard(storedDevice, board);
    this.password = readPassword(folder);
    this.override = folder.read<Override>(OVERRIDE_FILE);
    this.location = located?.location ?? null;
    this.revision = Math.max(counters?.revision ?? 0, located?.revision ?? 0);
    this.lastUpdatedAt = counters?.lastUpdatedAt ?? 0;
    this.#readRules();
    this.#needsRewrite = folder.hasNewDamage() || this.device !== storedDevice;
    // The lost file may have held the highest revision, or an earlier jump: go past any that a phone has seen.
    if (folder.hasNewDamage())
      this.revision = Math.max(this.revision + RECOVERY_JUMP, Date.now());
  }

  /** Writes what reading showed to be missing, or the disk refused earlier. A sound folder is left untouched. */
  async repair(): Promise<void> {
    const { folder, location, password, revision } = this;
    try {
      await folder.checkWritable();
      if (this.#needsRewrite || folder.hasWriteProblem())
        await this.#writeCounters(revision);
      if (this.#needsRewrite) {
        await folder.setDamageAside();
        await folder.writeWithSpare(DEVICE_FILE, this.device);
        if (location)
          await folder.writeWithSpare(LOCATION_FILE, { revision, location });
        if (password)
          await folder.writeWithSpare(PASSWORD_FILE, password);
        this.#needsRewrite = false;
      }
    }
    catch {
      // The switch runs on, and the folder reports it among its problems.
    }
  }

  /** Makes phones reload after a change that came from outside, and so cannot be refused. */
  async announceChange(): Promise<void> {
    await this.#writeCounters(++this.revision).catch(() => {});
  }

  async saveRule(rule: Rule): Promise<void> {
    await this.folder.write(ruleFile(rule.id), { revision: this.revision + 1, rule });
    this.#keepRule(rule, this.revision + 1);
  }

  async deleteRule(id: string): Promise<void> {
    await this.#writeCounters(this.revision + 1);
    await this.folder.remove(ruleFile(id));
    this.rules.delete(id);
    this.revision++;
  }

  async saveLocation(location: Location): Promise<void> {
    await this.folder.writeWithSpare(LOCATION_FILE, { revision: this.revision + 1, location });
    this.location = location;
    this.revision++;
  }

  /** Never rejects: an override that cannot be stored still holds, in memory. */
  async saveOverride(override: Override | null): Promise<void> {
    if (override === this.override)
      return;
    try {
      await (override ? this.folder.write(OVERRIDE_FILE, override) : this.folder.remove(OVERRIDE_FILE));
      this.override = override;
    }
    catch {
      // A full disk can still drop the earlier override, which must not come back after a restart.
      if (override)
        await this.saveOverride(null);
    }
  }

  #readRules(): void {
    for (const name of this.folder.list(RULES_FOLDER)) {
      // Names that start with a dot are left by macOS when it copies the folder.
      if (!name.endsWith('.json') || name.startsWith('.'))
        continue;
      const file = `${RULES_FOLDER}/${name}`;
      const stored = this.folder.read<RuleFile>(file);
      if (stored && ruleFile(stored.rule.id) === file)
        this.#keepRule(stored.rule, stored.revision);
      else if (stored)
        this.folder.markDamaged(file);
    }
  }

  #keepRule(rule: Rule, revision: number): void {
    this.rules.set(rule.id, rule);
    this.revision = Math.max(this.revision, revision);
    this.lastUpdatedAt = Math.max(this.lastUpdatedAt, Date.parse(rule.updatedAt));
  }

  #writeCounters(revision: number): Promise<void> {
    return this.folder.write(COUNTERS_FILE, { revision, lastUpdatedAt: this.lastUpdatedAt });
  }
}
