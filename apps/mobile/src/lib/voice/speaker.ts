import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import silence from '../../../assets/silence.wav';
import tick from '../../../assets/tick.wav';
import { deviceClock } from '../device/clock';
import { logError } from '../device/errors';

/** A synthesiser with no voice installed never says that it has finished. */
const LONGEST_START_MS = 3000;
const LONGEST_MS_PER_LETTER = 150;

let tickPlayer: Promise<AudioPlayer> | undefined;
let duckingPlayer: Promise<AudioPlayer> | undefined;
let voicesSpeaking = 0;

async function openPlayer(source: number, loop: boolean): Promise<AudioPlayer> {
  // Android pauses other apps' music unless told otherwise. On iOS the recogniser sets the session.
  if (Platform.OS === 'android') {
    await setAudioModeAsync({
      interruptionMode: 'duckOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: false,
      allowsBackgroundRecording: false,
    });
  }
  // By default iOS closes the audio session when a clip ends, and the recogniser with it.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  player.loop = loop;
  return player;
}

/** Android's synthesiser asks for no audio focus, so a silent clip holds it while the app speaks. */
function duckMusic(change: 1 | -1): void {
  if (Platform.OS !== 'android') return;
  voicesSpeaking += change;
  (duckingPlayer ??= openPlayer(silence, true))
    .then((player) => (voicesSpeaking > 0 ? player.play() : player.pause()))
    .catch(logError);
}

/** Resolves when the speech has ended, been stopped or failed. */
export function sayAloud(text: string, onStart: () => void): Promise<void> {
  duckMusic(1);
  return new Promise<void>((resolve, reject) => {
    const cancel = deviceClock.after(
      LONGEST_START_MS + text.length * LONGEST_MS_PER_LETTER,
      resolve,
    );
    const finish = (): void => {
      cancel();
      resolve();
    };
    Speech.speak(text, {
      language: 'en',
      // With a session of its own, iOS ducks other audio and leaves the recogniser's session alone.
      useApplicationAudioSession: false,
      onStart,
      onDone: finish,
      onStopped: finish,
      onError: reject,
    });
  })
    .catch(logError)
    .finally(() => duckMusic(-1));
}

export function stopSpeaking(): void {
  Speech.stop().catch(logError);
}

export function soundTick(): void {
  (tickPlayer ??= openPlayer(tick, false))
    .then(async (player) => {
      await player.seekTo(0);
      player.play();
    })
    .catch(logError);
}
