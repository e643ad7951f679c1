import { expect, it } from 'vitest';
import { dateLabels, offScaleNote, readableTopMs, solveDateLabels, timeAxis } from './axis';
import { placeShape } from './chart-shapes';

const around20 = Array.from({ length: 60 }, (_, index) => 18_000 + ((index * 7) % 5) * 1000);

it('leaves one 5:10 among sixty 20 s solves off the scale, and says so', () => {
  const timesMs = [...around20.slice(0, 30), 310_000, ...around20.slice(30)];
  const axis = timeAxis(18_000, readableTopMs(timesMs));
  expect([axis.min, axis.max]).toEqual([18_000, 22_000]);
  expect(offScaleNote(axis, timesMs)).toBe('Off the scale: 5:10.00');
});

it('makes room for a beginner’s first slow solves, and for a lone solve', () => {
  expect(readableTopMs([95_000, 90_000, 80_000, 70_000, 60_000, ...around20])).toBe(95_000);
  expect(readableTopMs([310_000])).toBe(310_000);
});

it('breaks a line at a gap, and draws a point between two gaps as a dot', () => {
  const at = (x) => ({ x, y: 0.5 });
  const points = [at(0), at(0.2), null, at(0.5), null, null, at(0.9), at(1)];
  const shapes = placeShape({ kind: 'line', colour: '#000', thickness: 2, points }, 110, 110);
  expect(shapes.map(({ kind, points }) => points?.map(({ x }) => x) ?? kind)).toEqual([
    [5, 25],
    'box',
    [95, 105],
  ]);
});

it('dates an axis as finely as its span needs, and never as 1970', () => {
  const at = (...parts) => new Date(...parts).getTime();
  expect(dateLabels([at(2026, 10, 3), at(2026, 11, 20)])).toEqual(['3 Nov', '20 Dec']);
  expect(dateLabels([at(2026, 11, 20), at(2027, 0, 6)])).toEqual(['20 Dec 2026', '6 Jan 2027']);
  expect(dateLabels([at(2027, 0, 6, 9, 5), at(2027, 0, 6, 18)])).toEqual(['6 Jan, 09:05', '18:00']);
  const solves = [0, at(2026, 10, 3), at(2026, 11, 20)].map((createdAt) => ({ createdAt }));
  expect(solveDateLabels(solves)).toEqual(['No date', '3 Nov', '20 Dec']);
});
