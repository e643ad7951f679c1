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

/**
 * Android's synthesiser asks for no audio focus, so a silent clip holds it while the app speaks.
 * Returns a function that lets the music back up.
 */
function duckMusic(): () => void {
  if (Platform.OS !== 'android') return () => {};
  const playing = openPlayer(silence, true)
    .then((player) => {
      player.play();
      return player;
    })
    .catch(logError);
  return () =>
    void playing
      .then((player) => {
        player?.pause();
        // On return to the app, expo-audio resumes each player that leaving interrupted, paused or not.
        player?.remove();
        player?.release();
      })
      .catch(logError);
}

/** Resolves when the speech has ended, been stopped or failed. */
export function sayAloud(text: string, onStart: () => void): Promise<void> {
  const restoreMusic = duckMusic();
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
    .finally(restoreMusic);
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
