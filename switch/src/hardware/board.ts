import { readFileSync } from 'node:fs';

/** The serial number of a Raspberry Pi or similar board, which a copy of its SD card does not take along. */
export function boardSerial(): string | null {
  try {
    return readFileSync('/sys/firmware/devicetree/base/serial-number', 'latin1').replaceAll('\0', '') || null;
  }
  catch {
    return null;
  }
}
