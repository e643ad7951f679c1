/* eslint-disable react/no-unknown-property -- these elements are three.js objects, not HTML */
import type { Move } from '@cube-timer/core/cube';
import { Canvas, useFrame, useThree } from '@react-three/fiber';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand';
import { ensureFinalizationRegistry } from '../../../lib/device/finalization-registry';
import { EYE_DISTANCE, HALF_FIELD, eased, type Orbit } from '../viewpoints';
import { CubeModel } from './CubeModel';
import { shadowShape } from './shapes';

ensureFinalizationRegistry();

export interface Turn {
  move: Move;
  durationMs: number;
}

export interface CubeSceneProps {
  stickers: string;
  arrow?: Move;
  turn?: Turn;
  orbit: StoreApi<Orbit>;
  background: string;
}

const CAMERA = {
  position: [0, 0, EYE_DISTANCE] as [number, number, number],
  fov: (2 * Math.atan(HALF_FIELD / EYE_DISTANCE) * 180) / Math.PI,
  // Close together, so that a phone's 16-bit depth buffer can tell a sticker from its piece.
  near: EYE_DISTANCE - 4,
  far: EYE_DISTANCE + 5,
};

// By default a browser's Canvas measures itself, and so draws, whenever the page scrolls.
const MEASURING = { scroll: false };

function TurningCube({ stickers, arrow, turn, orbit }: CubeSceneProps): ReactElement {
  const [model] = useState(() => new CubeModel());
  const invalidate = useThree((state) => state.invalidate);
  const canvas = useThree((state) => state.gl.domElement);
  const turnStartMs = useRef(0);

  useEffect(() => () => model.dispose(), [model]);
  useEffect(() => {
    const redraw = (): void => invalidate();
    const unsubscribe = orbit.subscribe(redraw);
    // The system may drop the picture while the app is away, and nothing else would draw it again.
    const returns = AppState.addEventListener('change', redraw);
    canvas.addEventListener('webglcontextrestored', redraw);
    return () => {
      unsubscribe();
      returns.remove();
      canvas.removeEventListener('webglcontextrestored', redraw);
    };
  }, [orbit, canvas, invalidate]);
  useLayoutEffect(() => {
    model.paint(stickers);
    turnStartMs.current = performance.now();
    invalidate();
  }, [model, stickers, turn, arrow, invalidate]);

  useFrame(() => {
    const share = turn ? (performance.now() - turnStartMs.current) / turn.durationMs : 0;
    model.face(orbit.getState());
    model.point(arrow, orbit.getState());
    model.turn(turn?.move, eased(share));
    if (turn && share < 1) invalidate();
  });
  return <primitive object={model.root} />;
}

function Shadow(): ReactElement {
  const [shape] = useState(shadowShape);
  return (
    <mesh position={[0, -2.55, -3]} scale={[3.2, 0.7, 1]}>
      <primitive object={shape} attach="geometry" />
      <meshBasicMaterial vertexColors transparent opacity={0.3} depthWrite={false} />
    </mesh>
  );
}

/** Draws a frame only when asked. On a phone, fiber's Canvas is expo-gl's view. */
export function CubeScene(props: CubeSceneProps): ReactElement {
  return (
    <Canvas flat frameloop="demand" camera={CAMERA} resize={MEASURING}>
      <color attach="background" args={[props.background]} />
      <ambientLight intensity={3} />
      <directionalLight position={[-3, 6, 8]} intensity={2.5} />
      <Shadow />
      <TurningCube {...props} />
    </Canvas>
  );
}
