import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { access, constants, rename } from 'node:fs/promises';
import { basename, dirname, join, resolve, sep } from 'node:path';
import { codeOf, messageOf, Refusal } from '../lib/errors';
import { makeFolder, removeDurably, writeDurably } from './durable';
import { seal, unseal } from './envelope';

const AS_TEXT = { encoding: 'utf8' } as const;
const DAMAGED_FOLDER = 'damaged';
const SPARE_SUFFIX = '.spare';

const DISK_FAULTS: Record<string, string> = {
  ENOSPC: 'its disk is full',
  EDQUOT: 'its disk is full',
  EROFS: 'its disk is read-only',
  EACCES: 'it may not write to its data folder',
  EPERM: 'it may not write to its data folder',
};

/** The folder's files, and what has gone wrong with them. Names are relative to the folder. */
export class DataFolder {
  readonly path: string;
  /** Read and found damaged, but not yet moved out of the way. */
  readonly #damaged = new Set<string>();
  #keptAside: string[];
  #writeProblem: string | null = null;

  constructor(path: string) {
    this.path = resolve(path);
    this.#keptAside = this.list(DAMAGED_FOLDER);
  }

  markDamaged(name: string): void {
    this.#damaged.add(name);
  }

  hasNewDamage(): boolean {
    return this.#damaged.size > 0;
  }

  hasWriteProblem(): boolean {
    return this.#writeProblem !== null;
  }

  /** Finds a read-only disk without writing to it. */
  checkWritable(): Promise<void> {
    return this.#change('.', path => access(path, constants.W_OK));
  }

  problems(): string[] {
    const problems = this.#writeProblem ? [this.#writeProblem] : [];
    const count = this.#keptAside.length + this.#damaged.size;
    if (count > 0) {
      problems.push(`${count === 1 ? 'A file' : `${count} files`} on the switch could not be read. Check its rules and `
        + `location, then delete the "${DAMAGED_FOLDER}" folder in its data folder to clear this message.`);
    }
    return problems;
  }

  /** Notices that the owner has cleared away the damaged files. */
  recountDamage(): void {
    if (this.#keptAside.length > 0)
      this.#keptAside = this.list(DAMAGED_FOLDER);
  }

  list(name: string): string[] {
    const path = join(this.path, name);
    return existsSync(path) ? readdirSync(path) : [];
  }

  /** Null if the file is absent or damaged. Changes nothing on disk. */
  read<Value>(name: string): Value | null {
    const path = this.path + sep + name;
    let text = '';
    try {
      text = readFileSync(path, AS_TEXT);
    }
    catch (error) {
      if (codeOf(error) === 'ENOENT')
        return null;
      if (codeOf(error) === 'EACCES')
        throw new Error(`This user may not read ${path}. Run as the folder's owner.`);
    }
    const { isNewer, data } = unseal(text);
    if (isNewer)
      throw new Error(`${path} was written by a newer version of smart-light-timer. Update the program.`);
    if (!data)
      this.markDamaged(name);
    return data as Value ?? null;
  }

  /** For a file that everything else depends on. */
  readWithSpare<Value>(name: string): Value | null {
    const spare = this.read<Value>(name + SPARE_SUFFIX);
    return this.read<Value>(name) ?? spare;
  }

  write(name: string, value: object): Promise<void> {
    return this.#change(name, async (path) => {
      await makeFolder(dirname(path));
      await writeDurably(path, seal(value));
      this.#writeProblem = null;
    });
  }

  async writeWithSpare(name: string, value: object): Promise<void> {
    await this.write(name, value);
    // The change is saved by now. No spare is better than one that holds an older value.
    await this.write(name + SPARE_SUFFIX, value).catch(() => this.remove(name + SPARE_SUFFIX)).catch(() => {});
  }

  remove(name: string): Promise<void> {
    return this.#change(name, removeDurably);
  }

  async setDamageAside(): Promise<void> {
    for (const name of this.#damaged)
      await this.#change(name, async () => {});
  }

  /** A damaged file is always moved aside first, so nothing ever overwrites it. */
  async #change(name: string, action: (path: string) => Promise<void>): Promise<void> {
    const path = join(this.path, name);
    try {
      if (this.#damaged.has(name)) {
        const keptName = `${Date.now()}-${basename(name)}`;
        await makeFolder(join(this.path, DAMAGED_FOLDER));
        await rename(path, join(this.path, DAMAGED_FOLDER, keptName));
        this.#damaged.delete(name);
        this.#keptAside.push(keptName);
      }
      await action(path);
    }
    catch (error) {
      const cause = DISK_FAULTS[codeOf(error) ?? ''] ?? `writing to its disk failed (${codeOf(error) ?? messageOf(error)})`;
      this.#writeProblem = `The switch cannot save changes: ${cause}.`;
      throw new Refusal('storage', this.#writeProblem);
    }
  }
}
