import { execFileSync } from 'node:child_process';

/** Sound here is mono, at this rate, from −1 to 1. */
export const SAMPLE_RATE = 16_000;
const WAV_HEADER_BYTES = 44;
const AUDIBLE = 0.003;

export const samplesIn = (ms: number): number => Math.round((ms * SAMPLE_RATE) / 1000);

export function rmsOf(sound: Float32Array): number {
  return Math.sqrt(sound.reduce((sum, sample) => sum + sample * sample, 0) / sound.length);
}

export function mixInto(track: Float32Array, sound: Float32Array, atMs: number, gain = 1): void {
  const offset = samplesIn(atMs);
  const length = Math.min(sound.length, track.length - offset);
  for (let index = 0; index < length; index++) track[offset + index] += sound[index] * gain;
}

/** Reads a plain 16-bit mono WAV file. */
export function fromWav(wav: Buffer): Float32Array {
  const step = wav.readUInt32LE(24) / SAMPLE_RATE;
  const sampleAt = (index: number): number => wav.readInt16LE(WAV_HEADER_BYTES + index * 2) / 32768;
  const length = Math.floor(((wav.length - WAV_HEADER_BYTES) / 2 - 1) / step);
  return Float32Array.from({ length }, (_, index) => {
    const before = Math.floor(index * step);
    const past = index * step - before;
    return sampleAt(before) * (1 - past) + sampleAt(before + 1) * past;
  });
}

export function toWav(sound: Float32Array): Buffer {
  const pcm = Buffer.from(Int16Array.from(sound, (sample) => sample * 32767).buffer);
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(pcm.length + WAV_HEADER_BYTES - 8, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
}

/** A word in one of espeak-ng's voices, with no silence before or after it. */
export function synthesise(word: string, voice = 'en-us', wordsPerMinute = 150): Float32Array {
  const args = ['-v', voice, '-s', String(wordsPerMinute), '--stdout', word];
  const sound = fromWav(execFileSync('espeak-ng', args));
  const isAudible = (sample: number): boolean => Math.abs(sample) > AUDIBLE;
  return sound.slice(sound.findIndex(isAudible), sound.findLastIndex(isAudible));
}
