/** `downloadable` is not on the device yet, but can be put there. */
export type RecognitionPlace = 'device' | 'downloadable' | 'network';

export type Permission = 'granted' | 'unasked' | 'denied';

export interface VoiceAccess {
  /** `insecure` is a page on plain HTTP, to which a browser gives no microphone. */
  recogniser: 'present' | 'missing' | 'insecure';
  microphone: Permission;
  /** All that the platform's recogniser needs. Off the device, iOS adds Speech Recognition. */
  permission: Permission;
  place: RecognitionPlace;
  /** The locales known to be recognised on the device. */
  localLocales: string[];
}

/** `later` means that the system has taken the download over. */
export type DownloadOutcome = 'installed' | 'later';
