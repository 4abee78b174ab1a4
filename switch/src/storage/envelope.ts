import { createHash } from 'node:crypto';

const FORMAT_VERSION = 1;

/** `data` is absent unless it is intact and of this version. */
export type Opened = { isNewer: boolean; data?: unknown };

function checksumOf(data: unknown): string {
  return createHash('sha256').update(JSON.stringify(data)).digest('hex').slice(0, 16);
}

/** The checksum also catches damage that leaves valid JSON, such as a changed digit. */
export function seal(data: object): string {
  return `${JSON.stringify({ version: FORMAT_VERSION, checksum: checksumOf(data), data })}\n`;
}

export function unseal(text: string): Opened {
  try {
    // An editor may have left a byte-order mark, which `trim` takes off.
    const { version, checksum, data } = JSON.parse(text.trim());
    if (version !== FORMAT_VERSION)
      return { isNewer: version > FORMAT_VERSION };
    return checksum === checksumOf(data) ? { isNewer: false, data } : { isNewer: false };
  }
  catch {
    return { isNewer: false };
  }
}
