import { discardOfferedFiles } from '../lib/files/user-files';
import { records } from '../store/records';
import { forgetAccount } from './sync/forget-account';

/** Removes everything on the device, and signs out. The server's copy is left alone. */
export async function eraseAllData(): Promise<void> {
  await forgetAccount();
  discardOfferedFiles();
  await records.erase();
}
