/**
 * iOS's audio session while either recogniser listens. The libraries' own choices would stop the
 * solver's music, and drop headphones to call quality.
 */
export const SHARED_SESSION = {
  category: 'playAndRecord',
  options: ['defaultToSpeaker', 'mixWithOthers', 'allowBluetoothA2DP'],
  mode: 'default',
} as const;
