import { PROFILE_ID, STARTING_PROFILE } from '@cube-timer/core/storage';
import type { Profile } from '@cube-timer/shared/records';
import { records, useFromRecords } from './records';

export function userProfile(): Profile {
  return records.get('profile', PROFILE_ID) ?? STARTING_PROFILE;
}

export function useUserProfile(): Profile {
  return useFromRecords(userProfile);
}

export function useOnboarded(): boolean {
  return useFromRecords(() => records.get('profile', PROFILE_ID) !== undefined);
}

export function editUserProfile(fields: Partial<Profile>): Promise<void> {
  return records.edit('profile', PROFILE_ID, fields);
}
