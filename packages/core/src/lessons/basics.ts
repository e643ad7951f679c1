import faces from '../content/basics/faces.json';
import holding from '../content/basics/holding.json';
import pieces from '../content/basics/pieces.json';
import prime from '../content/basics/prime.json';
import righty from '../content/basics/righty.json';
import sequences from '../content/basics/sequences.json';
import turns from '../content/basics/turns.json';
import type { Lesson } from './lesson';

/** Cube Basics, in teaching order. JSON has no literal types, so tests vouch for the cast. */
export const basicsLessons = [
  pieces,
  faces,
  holding,
  turns,
  prime,
  sequences,
  righty,
] as readonly Lesson[];
