import { useEffect } from 'react';
import { AppState } from 'react-native';
import { logError } from '../../lib/device/errors';
import type { Permission, VoiceAccess } from '../../lib/voice/access-types';
import { askForMicrophone, readVoiceAccess } from '../../lib/voice/platform';
import { useUserProfile, userProfile } from '../../store/user-profile';
import { useVoiceStatus, type VoiceStatus } from '../../store/voice-status';
import type { RecogniserKind } from './in-use';

export type VoiceBlock = 'insecure' | 'permission' | 'consent';

const UNREADABLE: VoiceAccess = {
  recogniser: 'missing',
  microphone: 'unasked',
  permission: 'unasked',
  place: 'network',
  localLocales: [],
};

export async function refreshVoiceAccess(): Promise<VoiceAccess> {
  const locale = userProfile().voiceLocale;
  const access = await readVoiceAccess(locale).catch((error) => {
    logError(error);
    return UNREADABLE;
  });
  if (locale !== userProfile().voiceLocale) return refreshVoiceAccess();
  useVoiceStatus.setState({ access: { ...access, locale } });
  return access;
}

export async function askPermission(recogniser: RecogniserKind): Promise<boolean> {
  const onDevice =
    recogniser === 'built-in' || useVoiceStatus.getState().access?.place === 'device';
  const granted = (await askForMicrophone(onDevice).catch(logError)) === true;
  useVoiceStatus.setState({ refused: granted ? null : 'permission', failure: null });
  await refreshVoiceAccess();
  return granted;
}

export function permissionFor(recogniser: RecogniserKind, access: VoiceAccess): Permission {
  return recogniser === 'built-in' ? access.microphone : access.permission;
}

export function needsConsent(
  recogniser: RecogniserKind,
  { place }: VoiceAccess,
  consented: boolean,
): boolean {
  return recogniser === 'platform' && place !== 'device' && !consented;
}

/** What stands in the way of Voice and can't be cleared just by arming. */
export function blockOf(
  recogniser: RecogniserKind,
  { access, refused }: VoiceStatus,
  consented: boolean,
): VoiceBlock | null {
  if (!access) return null;
  if (access.recogniser === 'insecure') return 'insecure';
  const permission = permissionFor(recogniser, access);
  if (permission === 'denied') return 'permission';
  if (refused === 'permission' && permission !== 'granted') return 'permission';
  return refused === 'consent' && needsConsent(recogniser, access, consented) ? 'consent' : null;
}

/** Asks the platform now, and again on return from the system's settings. */
export function useVoiceAccess(): VoiceStatus {
  const { voiceLocale } = useUserProfile();
  useEffect(() => {
    void refreshVoiceAccess();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshVoiceAccess();
    });
    return () => subscription.remove();
  }, [voiceLocale]);
  return useVoiceStatus();
}
