import type { LogFile } from './log-file';

export function openLogFile(name: string): LogFile {
  return {
    read: () => localStorage.getItem(name) ?? '',
    write: text => localStorage.setItem(name, text),
    remove: () => localStorage.removeItem(name),
  };
}
