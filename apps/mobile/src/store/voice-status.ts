import type { LostReason } from '@cube-timer/core/interfaces';
import { create } from 'zustand';
import type { VoiceAccess } from '../lib/voice/access-types';

export interface VoiceStatus {
  /** What the platform last said, and of which locale. */
  access: (VoiceAccess & { locale: string }) | null;
  /** What the user last refused. The platform doesn't always remember a refused permission. */
  refused: 'permission' | 'consent' | null;
  /** Why listening last ended by itself. */
  failure: LostReason | null;
  /** It is listening, but speech brings no words, or the microphone gives no sound. */
  unheard: boolean;
}

export const useVoiceStatus = create<VoiceStatus>(() => ({
  access: null,
  refused: null,
  failure: null,
  unheard: false,
}));

/** From 0 to 1. It is a store of its own so that only the meter renders with it. */
export const useMicrophoneLevel = create(() => ({ level: 0 }));
