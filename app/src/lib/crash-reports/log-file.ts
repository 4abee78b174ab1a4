import { File, Paths } from 'expo-file-system';

export type LogFile = { read: () => string; write: (text: string) => void; remove: () => void };

export function openLogFile(name: string): LogFile {
  const file = new File(Paths.document, name);
  return {
    read: () => file.exists ? file.textSync() : '',
    write: text => file.write(text),
    remove: () => {
      if (file.exists)
        file.delete();
    },
  };
}
