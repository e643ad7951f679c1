export const NETWORK_WARNING =
  'This device’s recogniser may use a network service, which would receive your audio. This app never records it.';

export const BUILT_IN_PRIVACY =
  'Audio is never recorded: each moment of it is analysed and dropped. What is kept is each word’s spelling, and numbers that describe how you say it, from which no audio is played. They stay on this device, and are never synced or exported.';
