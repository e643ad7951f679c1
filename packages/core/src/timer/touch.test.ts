import { describe, expect, it } from 'vitest';
import {
  TAP_IDLE,
  TOURNAMENT_IDLE,
  UnbrokenClock,
  formatCountdown,
  reduceTap,
  reduceTournament,
} from '.';

const down = (atMs, fingers = 1, fingersBefore = fingers - 1) => ({
  type: 'down',
  fingersBefore,
  fingers,
  atMs,
});
const up = (atMs, fingers = 0) => ({ type: 'up', fingers, atMs });
const INTERRUPTED = { type: 'interrupted' };

describe('Tap mode', () => {
  const after = (...events) => events.reduce(reduceTap, TAP_IDLE);

  it('times from the hand leaving to the hand landing', () => {
    expect(after(down(0), down(10, 2), up(400, 1), up(500), down(12_840.4))).toMatchObject({
      phase: 'stopped',
      timing: { timeMs: 12_340, penalty: 'none', splitsMs: null },
    });
  });

  it('does not start again from the touch that stopped it', () => {
    expect(after(down(0), up(90), down(5000), down(5020, 2), up(6000, 1), up(6010)).phase).toBe(
      'idle',
    );
  });

  it('takes no stop from a double tap, or from a key that bounces', () => {
    expect(after(down(0), up(90), down(260), up(330), down(9090)).timing.timeMs).toBe(9000);
    expect(after(down(0), up(90), down(92), up(95), down(590)).timing.timeMs).toBe(500);
  });

  it('starts nothing from a touch within half a second of the stop', () => {
    const stopped = [down(0), up(90), down(5000), up(5080)];
    expect(after(...stopped, down(5499), up(5600)).phase).toBe('idle');
    expect(after(...stopped, down(5500), up(5600)).phase).toBe('running');
  });

  it('does not start when a scroll takes the touch, nor stop when the system does', () => {
    expect(after(down(0), INTERRUPTED, up(90))).toBe(TAP_IDLE);
    expect(after(down(0), up(90), INTERRUPTED).phase).toBe('running');
  });
});

describe('Tournament mode', () => {
  const after = (...events) => events.reduce(reduceTournament, TOURNAMENT_IDLE);
  const hold = (atMs, inspection = true) => [down(atMs, 2, 0), { type: 'held', inspection }];

  it.each([
    [15_000, 'none'],
    [15_001, 'plus2'],
    [17_000, 'plus2'],
    [17_001, 'dnf'],
  ])('gives a start after %i ms of inspection the penalty "%s"', (inspectionMs, penalty) => {
    const startMs = 500 + inspectionMs;
    expect(after(...hold(0), up(startMs), down(startMs + 9000, 2)).timing).toMatchObject({
      timeMs: 9000,
      inspectionMs,
      penalty,
    });
  });

  it('needs both thumbs to hold, to start and to stop', () => {
    expect(after(down(0), { type: 'held', inspection: true })).toBe(TOURNAMENT_IDLE);
    expect(after(down(0, 2), up(300, 1), { type: 'held', inspection: true })).toBe(TOURNAMENT_IDLE);
    expect(after(...hold(0), up(900, 1)).phase).toBe('ready');
    expect(after(...hold(0), up(900), down(5000)).phase).toBe('running');
  });

  it('counts on from Inspect, through a short touch and the hold', () => {
    const events = [{ type: 'inspect', atMs: 0 }, down(3000, 2), up(3100), ...hold(9000), up(9800)];
    expect(after(...events)).toEqual({ phase: 'running', inspectionMs: 9800, startedAtMs: 9800 });
  });

  it('has no countdown or penalty with inspection off', () => {
    expect(after(...hold(0, false), up(30_000), down(40_000, 2)).timing).toMatchObject({
      inspectionMs: null,
      penalty: 'none',
    });
  });

  it('lets no penalty leak from an abandoned inspection', () => {
    const abandoned = [...hold(0), { type: 'abandon' }, up(16_500)];
    expect(after(...abandoned)).toBe(TOURNAMENT_IDLE);
    expect(after(...abandoned, ...hold(20_000), up(25_500), down(30_000, 2)).timing).toMatchObject({
      inspectionMs: 5000,
      penalty: 'none',
    });
  });

  it('cannot abandon a solve that has started', () => {
    expect(after(...hold(0), up(900), { type: 'abandon' }).phase).toBe('running');
  });

  it('keeps the countdown, and starts nothing, when the system takes the thumbs', () => {
    expect(after(...hold(0), INTERRUPTED)).toEqual({ phase: 'inspecting', inspectionFromMs: 500 });
  });

  it('begins no inspection from the thumbs that stopped a solve', () => {
    const stop = [...hold(9000), down(9100, 3), { type: 'held', inspection: true }, up(10_000)];
    expect(after(...hold(0), up(900), ...stop).phase).toBe('idle');
  });

  it('ignores thumbs that bounce after the start or the stop', () => {
    const started = [...hold(0), up(900)];
    expect(after(...started, down(1100, 2), up(1150), down(9900, 2)).timing.timeMs).toBe(9000);
    expect(after(...started, down(9900, 2), up(9950), ...hold(10_200)).phase).toBe('idle');
  });

  it('counts down from 15, and then shows the penalty', () => {
    const shown = [0, 999, 1000, 15_000, 15_001, 17_001].map(formatCountdown);
    expect(shown).toEqual(['15', '15', '14', '1', '+2', 'DNF']);
  });
});

describe('the solve clock', () => {
  function elapsedAcross(away, wallJumpInViewMs = 0) {
    const now = { monotonicMs: 0, wallMs: 1e12 };
    const clock = new UnbrokenClock({
      monotonicMs: () => now.monotonicMs,
      wallMs: () => now.wallMs,
    });
    now.wallMs += wallJumpInViewMs;
    clock.leftForeground();
    now.monotonicMs += away.monotonicMs;
    now.wallMs += away.wallMs;
    // iOS passes through "inactive" on its way back.
    clock.leftForeground();
    clock.returned();
    clock.returned();
    return clock.nowMs();
  }

  it('counts time in the background once, whether or not the device slept', () => {
    expect(elapsedAcross({ monotonicMs: 1000, wallMs: 5000 })).toBe(5000);
    expect(elapsedAcross({ monotonicMs: 5000, wallMs: 5001 })).toBe(5000);
  });

  it('ignores a wall clock that is set back, or that jumps while the app is in view', () => {
    expect(elapsedAcross({ monotonicMs: 5000, wallMs: -3_600_000 })).toBe(5000);
    expect(elapsedAcross({ monotonicMs: 5000, wallMs: 5000 }, 3_600_000)).toBe(5000);
  });
});
