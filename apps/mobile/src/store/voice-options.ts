import { parse } from '@cube-timer/core/storage';
import { deviceValue } from './device-value';

export interface VoiceOptions {
  tick: boolean;
  readResult: boolean;
  hideTime: boolean;
}

const stored = deviceValue<VoiceOptions>(
  'voice-options',
  parse.object({ tick: parse.boolean, readResult: parse.boolean, hideTime: parse.boolean }),
  {
    tick: false,
    readResult: false,
    hideTime: false,
  },
);

export const voiceOptions = stored.get;
export const useVoiceOptions = stored.useValue;

export function editVoiceOptions(fields: Partial<VoiceOptions>): Promise<void> {
  return stored.update((options) => ({ ...options, ...fields }));
}
