import type { Penalty } from '@cube-timer/shared/records';
import {
  elapsedMs,
  leavesPadClear,
  plainTiming,
  type PadEvent,
  type SolveTiming,
} from './solve-timing';
import { isStrayTouch } from './stray-touch';

export const BOTH_THUMBS = 2;
export const THUMB_HOLD_MS = 500;
export const INSPECTION_WARNINGS_MS = [8000, 12_000];
const INSPECTION_MS = 15_000;
const INSPECTION_DNF_MS = 17_000;

export type TournamentState =
  | { phase: 'idle'; stoppedAtMs?: number }
  | { phase: 'inspecting'; inspectionFromMs: number }
  | { phase: 'holding'; inspectionFromMs: number | null; sinceMs: number }
  | { phase: 'ready'; inspectionFromMs: number | null }
  | { phase: 'running'; inspectionMs: number | null; startedAtMs: number }
  /** It lasts until both thumbs have left, so that stopping can't begin the next inspection. */
  | { phase: 'stopped'; timing: SolveTiming; stoppedAtMs: number };

export type TournamentEvent =
  | PadEvent
  /** Both thumbs have stayed down for half a second. `inspection` is the user's setting. */
  | { type: 'held'; inspection: boolean }
  | { type: 'inspect'; atMs: number }
  | { type: 'abandon' };

export const TOURNAMENT_IDLE: TournamentState = { phase: 'idle' };

export function inspectionPenalty(inspectionMs: number | null): Penalty {
  if (inspectionMs === null || inspectionMs <= INSPECTION_MS) return 'none';
  return inspectionMs <= INSPECTION_DNF_MS ? 'plus2' : 'dnf';
}

/** "15" down to "1", and then the penalty that a start would get. */
export function formatCountdown(inspectionMs: number): string {
  const penalty = inspectionPenalty(inspectionMs);
  if (penalty !== 'none') return penalty === 'plus2' ? '+2' : 'DNF';
  return String(Math.max(1, Math.ceil((INSPECTION_MS - inspectionMs) / 1000)));
}

/** When the countdown began, or null if none is running. */
export function countdownFromMs(state: TournamentState): number | null {
  return 'inspectionFromMs' in state ? state.inspectionFromMs : null;
}

function thumbsOff(inspectionFromMs: number | null): TournamentState {
  return inspectionFromMs === null ? TOURNAMENT_IDLE : { phase: 'inspecting', inspectionFromMs };
}

function reducePad(state: TournamentState, event: PadEvent): TournamentState {
  const inspectionFromMs = countdownFromMs(state);
  const bothLanded =
    event.type === 'down' && event.fingersBefore < BOTH_THUMBS && event.fingers >= BOTH_THUMBS;
  switch (state.phase) {
    case 'idle':
      return bothLanded && !isStrayTouch(event.atMs, state.stoppedAtMs)
        ? { phase: 'holding', inspectionFromMs, sinceMs: event.atMs }
        : state;
    case 'inspecting':
      return bothLanded ? { phase: 'holding', inspectionFromMs, sinceMs: event.atMs } : state;
    case 'holding':
      return event.type !== 'interrupted' && event.fingers >= BOTH_THUMBS
        ? state
        : thumbsOff(inspectionFromMs);
    case 'ready': {
      if (!leavesPadClear(event)) return state;
      if (event.type !== 'up') return thumbsOff(inspectionFromMs);
      const inspectionMs =
        inspectionFromMs === null ? null : elapsedMs(inspectionFromMs, event.atMs);
      return { phase: 'running', inspectionMs, startedAtMs: event.atMs };
    }
    case 'running': {
      if (!bothLanded || isStrayTouch(event.atMs, state.startedAtMs)) return state;
      const { startedAtMs, inspectionMs } = state;
      const penalty = inspectionPenalty(inspectionMs);
      const timing = { ...plainTiming(startedAtMs, event.atMs), inspectionMs, penalty };
      return { phase: 'stopped', timing, stoppedAtMs: event.atMs };
    }
    case 'stopped':
      return leavesPadClear(event) ? { phase: 'idle', stoppedAtMs: state.stoppedAtMs } : state;
  }
}

export function reduceTournament(state: TournamentState, event: TournamentEvent): TournamentState {
  switch (event.type) {
    case 'inspect':
      return state.phase === 'idle' ? { phase: 'inspecting', inspectionFromMs: event.atMs } : state;
    case 'held': {
      if (state.phase !== 'holding') return state;
      const fromHoldMs = event.inspection ? state.sinceMs + THUMB_HOLD_MS : null;
      return { phase: 'ready', inspectionFromMs: state.inspectionFromMs ?? fromHoldMs };
    }
    case 'abandon':
      return 'inspectionFromMs' in state ? TOURNAMENT_IDLE : state;
    default:
      return reducePad(state, event);
  }
}
