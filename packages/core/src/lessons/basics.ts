import faces from '../content/basics/faces.json' with { type: 'json' };
import holding from '../content/basics/holding.json' with { type: 'json' };
import pieces from '../content/basics/pieces.json' with { type: 'json' };
import prime from '../content/basics/prime.json' with { type: 'json' };
import righty from '../content/basics/righty.json' with { type: 'json' };
import sequences from '../content/basics/sequences.json' with { type: 'json' };
import turns from '../content/basics/turns.json' with { type: 'json' };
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
