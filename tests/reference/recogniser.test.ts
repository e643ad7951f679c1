import { describe, expect, it } from 'vitest';
import {
  falseWordsAMinute,
  falseWordsInClatter,
  scoreSolves,
  taughtSittings,
} from '../../bench/voice/recogniser-scores';
import { sentencesIn, speakersIn } from '../../bench/voice/takes';
import { referencePath } from './data';

const speakers = speakersIn(referencePath('.'), 'test');
const talk = sentencesIn(referencePath('talk'));
/** Without the clips that are cut off. */
const sittings = taughtSittings(speakers, 4, false);
const oneEach = taughtSittings(speakers, 1);

describe('the built-in recogniser, on the test speakers', { timeout: 600_000 }, () => {
  it('times whole solves over clatter, accurately and promptly', () => {
    const scores = scoreSolves(sittings, 'clatter', talk);
    expect(scores.wordsHit).toBeGreaterThanOrEqual(0.97);
    expect(scores.whole).toBeGreaterThanOrEqual(0.92);
    expect(scores.medianErrorMs).toBeLessThanOrEqual(30);
    expect(scores.error95Ms).toBeLessThanOrEqual(150);
    expect(scores.medianDecisionMs).toBeLessThanOrEqual(200);
  });

  it.each([
    ['talker', 0.68],
    ['echo', 0.78],
  ])('keeps most solves whole with %s as well', (room, floor) => {
    expect(scoreSolves(sittings, room, talk).whole).toBeGreaterThanOrEqual(floor);
  });

  it('hears no word in clatter', () => {
    expect(falseWordsInClatter(oneEach, 15)).toBe(0);
  });

  it('seldom takes talk for a keyword', () => {
    expect(falseWordsAMinute(oneEach, talk)).toBeLessThanOrEqual(0.5);
  });
});
