import type { KeyValueStore } from '@cube-timer/core/interfaces';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

// The record store runs one write at a time, and a phone runs one copy of the app, so nothing can
// come between an update's read and its write.
export const primaryDisk: KeyValueStore = {
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  async read(keys) {
    const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => found.get(key) ?? null);
  },
  async update(keys, change) {
    await AsyncStorage.multiSet([...change(await primaryDisk.read(keys))]);
  },
  clear: async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
};

const DRAFT_NAME = '.draft';

// iCloud backs up the documents folder, and expo-file-system can't exclude a file from that. If iOS
// purges the caches folder, the copy is made again at the next start. Android's backup is off.
function spareFolder(): Directory {
  const folder = new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'records');
  folder.create({ idempotent: true });
  return folder;
}

export const spareDisk: KeyValueStore = {
  // `Directory.list` would hold up the start: it blocks, and makes a native object for each file.
  keys: async () =>
    (await readDirectoryAsync(spareFolder().uri)).filter((name) => name !== DRAFT_NAME),
  async read(keys) {
    const folder = spareFolder();
    const files = keys.map((key) => new File(folder, key));
    return Promise.all(files.map((file) => (file.exists ? file.text() : null)));
  },
  async update(keys, change) {
    const folder = spareFolder();
    for (const [key, text] of change(await spareDisk.read(keys))) {
      // Written under another name first, so that a kill never leaves half a chunk.
      const draft = new File(folder, DRAFT_NAME);
      draft.write(text);
      await draft.move(new File(folder, key), { overwrite: true });
    }
  },
  clear: async () => spareFolder().delete(),
};
