import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { paintCanvas } from './paint-canvas';
import type { Picture } from './shapes';

/** Shapes drawn on a canvas. It is decoration: the caller gives the words for a screen reader. */
export function Painting({ width, height, shapes }: Picture): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const description = JSON.stringify({ width, height, shapes });
  useLayoutEffect(() => {
    if (canvas.current) paintCanvas(canvas.current, JSON.parse(description), PixelRatio.get());
  }, [description]);
  return (
    <canvas
      ref={canvas}
      aria-hidden
      data-testid="painting"
      style={{ width, height, flex: 'none', pointerEvents: 'none' }}
    />
  );
}
