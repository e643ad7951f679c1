import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useReducedMotion } from '../reduced-motion';
import { eased, type Orbit } from './viewpoints';

const RAD_PER_POINT = 0.012;
const PITCH_LIMIT_RAD = 1.4;
const GLIDE_MS = 450;
// Less than a scroll view's own threshold, so that a drag that starts on the cube turns the cube.
const DRAG_FROM_POINTS = 5;

/** The same angle, between half a turn one way and half a turn the other. */
function shortWay(angleRad: number): number {
  return Math.atan2(Math.sin(angleRad), Math.cos(angleRad));
}

/** Outside React's state, so that a drag redraws the cube and renders nothing else. */
function createOrbiter(start: Orbit): {
  orbit: StoreApi<Orbit>;
  glideTo: (target: Orbit, durationMs: number) => void;
  drag: (change: { changeX: number; changeY: number }) => void;
  halt: () => void;
} {
  const orbit = createStore(() => start);
  let frame = 0;
  const halt = (): void => cancelAnimationFrame(frame);
  return {
    orbit,
    halt,
    glideTo(target, durationMs) {
      halt();
      const from = orbit.getState();
      const startMs = performance.now();
      const advance = (): void => {
        const elapsedMs = performance.now() - startMs;
        if (from === target || elapsedMs >= durationMs) return orbit.setState(target, true);
        const share = eased(elapsedMs / durationMs);
        orbit.setState({
          yawRad: from.yawRad + shortWay(target.yawRad - from.yawRad) * share,
          pitchRad: from.pitchRad + (target.pitchRad - from.pitchRad) * share,
        });
        frame = requestAnimationFrame(advance);
      };
      advance();
    },
    drag({ changeX, changeY }) {
      halt();
      orbit.setState(({ yawRad, pitchRad }) => ({
        yawRad: yawRad + changeX * RAD_PER_POINT,
        pitchRad: Math.max(
          -PITCH_LIMIT_RAD,
          Math.min(PITCH_LIMIT_RAD, pitchRad + changeY * RAD_PER_POINT),
        ),
      }));
    },
  };
}

interface OrbitControls {
  orbit: StoreApi<Orbit>;
  gesture: PanGesture;
  isHome: boolean;
  reset: () => void;
  /** Shows the three faces that are hidden, for those who can't drag. */
  showOtherSide: () => void;
}

/** The cube goes back to `home` whenever that or `subject` changes. */
export function useOrbit(home: Orbit, subject: unknown): OrbitControls {
  const [{ orbit, glideTo, drag, halt }] = useState(() => createOrbiter(home));
  const glideMs = useReducedMotion() ? 0 : GLIDE_MS;
  useEffect(() => {
    glideTo(home, glideMs);
    return halt;
  }, [home, subject, glideMs, glideTo, halt]);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('cube-drag')
        .runOnJS(true)
        .minDistance(DRAG_FROM_POINTS)
        .onChange(drag),
    [drag],
  );
  return {
    orbit,
    gesture,
    isHome: useStore(orbit, (now) => now === home),
    reset: () => glideTo(home, glideMs),
    showOtherSide() {
      const { yawRad, pitchRad } = orbit.getState();
      glideTo({ yawRad: yawRad + Math.PI, pitchRad: -pitchRad }, glideMs);
    },
  };
}
