import { Canvas, Circle, Points, Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import type { ChartShape } from './chart-shapes';

/** Room for a line's thickness at the edges. */
const INSET = 3;

export function ChartDrawing({
  shapes,
  width,
  height,
}: {
  shapes: ChartShape[];
  width: number;
  height: number;
}): ReactElement {
  const across = (x: number): number => INSET + x * (width - 2 * INSET);
  const down = (y: number): number => INSET + (1 - y) * (height - 2 * INSET);
  return (
    <Canvas style={{ width, height }} __destroyWebGLContextAfterRender>
      {shapes.map((shape, index) => {
        if (shape.kind === 'bar') {
          const { left, right, top, bottom, colour } = shape;
          return (
            <Rect
              key={index}
              x={across(left)}
              y={down(top)}
              width={across(right) - across(left)}
              height={down(bottom) - down(top)}
              color={colour}
            />
          );
        }
        const points = shape.points.map(({ x, y }) => ({ x: across(x), y: down(y) }));
        return points.length === 1 ? (
          <Circle key={index} c={points[0]} r={INSET} color={shape.colour} />
        ) : (
          <Points
            key={index}
            points={points}
            mode="polygon"
            style="stroke"
            strokeCap="round"
            strokeWidth={shape.thickness}
            color={shape.colour}
          />
        );
      })}
    </Canvas>
  );
}
