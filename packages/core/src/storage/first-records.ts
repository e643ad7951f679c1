import type { Profile, Session } from '@cube-timer/shared/records';
import type { Row } from './rows';

export const PROFILE_ID = 'profile';
export const FIRST_SESSION_ID = '00000000-0000-4000-8000-000000000001';

export const STARTING_PROFILE: Profile = {
  id: PROFILE_ID,
  updatedAt: 0,
  deleted: false,
  level: 'can',
  goalMs: null,
  theme: 'system',
  inspection: true,
  voiceLocale: 'en-US',
};

/**
 * What onboarding creates. The ids are fixed and the stamps 0, so that a new device neither
 * duplicates an account's first session nor overwrites its profile.
 */
export function firstRows(answers: Partial<Profile>, nowMs: number): Row[] {
  const session: Session = {
    id: FIRST_SESSION_ID,
    name: 'Main',
    createdAt: nowMs,
    updatedAt: 0,
    deleted: false,
  };
  return [
    { type: 'session', record: session, unsent: true },
    { type: 'profile', record: { ...STARTING_PROFILE, ...answers }, unsent: true },
  ];
}
