import type { DataFolder } from './data-folder';
import { Buffer } from 'node:buffer';
import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import * as z from 'zod/mini';

export const PASSWORD_FILE = 'password.json';
export const MIN_PASSWORD_LENGTH = 8;

/** 16 MiB for each guess, which the smallest board can spare. */
const COST = { N: 2 ** 14, r: 8, p: 1 };
const HASH_BYTES = 32;

const hex = z.string().check(z.regex(/^[0-9a-f]{64}$/));
const storedPasswordSchema = z.object({ salt: hex, scrypt: hex });
export type StoredPassword = z.infer<typeof storedPasswordSchema>;

function hash(password: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(password.normalize(), Buffer.from(salt, 'hex'), HASH_BYTES, COST, (error, key) => error ? reject(error) : resolve(key));
  });
}

export async function matchesStored(guess: string, stored: StoredPassword): Promise<boolean> {
  return timingSafeEqual(await hash(guess, stored.salt), Buffer.from(stored.scrypt, 'hex'));
}

export function readPassword(folder: DataFolder): StoredPassword | null {
  return folder.readWithSpare(PASSWORD_FILE, storedPasswordSchema);
}

export async function writePassword(folder: DataFolder, password: string): Promise<void> {
  const salt = randomBytes(HASH_BYTES).toString('hex');
  await folder.writeWithSpare(PASSWORD_FILE, { salt, scrypt: (await hash(password, salt)).toString('hex') });
}
