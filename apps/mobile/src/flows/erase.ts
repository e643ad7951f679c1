import { discardOfferedFiles } from '../lib/files/user-files';
import { records } from '../store/records';

/** Removes everything on the device. The server's copy is left alone. */
export async function eraseAllData(): Promise<void> {
  discardOfferedFiles();
  await records.erase();
}
