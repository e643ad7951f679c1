import type { DiagramShapes, Point } from '@cube-timer/core/cases';
import { BLANK_STICKER_FILL, CUBE_BODY_FILL, STICKER_FILLS } from '@cube-timer/shared/tokens';
import { PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

// Lengths are shares of the picture's side.
const BODY_RIM = 0.022;
const ARROW_WIDTH = 0.022;
const ARROW_HEAD = 0.085;
const ARROW_INSET = 0.035;

const FILLS: Record<string, string | undefined> = STICKER_FILLS;

/** A shaft, and a head that points from the piece to its place. */
function arrowOutlines({ from, to }: DiagramShapes['arrows'][number]): [Point[], Point[]] {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
  const at = (along: number, aside = 0): Point => ({
    x: from.x + dx * along - dy * aside,
    y: from.y + dy * along + dx * aside,
  });
  const tip = length - ARROW_INSET / 2;
  const neck = tip - ARROW_HEAD;
  return [
    [at(ARROW_INSET * 1.5), at(neck)],
    [at(tip), at(neck, ARROW_HEAD / 2), at(neck, -ARROW_HEAD / 2)],
  ];
}

/** Paints in memory, with no GL context, and returns a PNG's data address. */
export function paintDiagram({ body, tiles, arrows }: DiagramShapes, pixels: number): string {
  const surface = Skia.Surface.Make(pixels, pixels);
  if (!surface) throw new Error('There is no memory for a case diagram.');
  const canvas = surface.getCanvas();
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeCap(StrokeCap.Round);

  const draw = (corners: Point[], colour: string, rim = 0): void => {
    const points = corners.map(({ x, y }) => ({ x: x * pixels, y: y * pixels }));
    const path = Skia.Path.Polygon(points, corners.length > 2);
    paint.setColor(Skia.Color(colour));
    paint.setStyle(PaintStyle.Fill);
    canvas.drawPath(path, paint);
    if (rim > 0) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(rim * pixels);
      canvas.drawPath(path, paint);
    }
    path.dispose();
  };

  canvas.clear(Skia.Color('transparent'));
  for (const outline of body) draw(outline, CUBE_BODY_FILL, BODY_RIM);
  for (const { sticker, corners } of tiles) draw(corners, FILLS[sticker] ?? BLANK_STICKER_FILL);
  for (const [shaft, head] of arrows.map(arrowOutlines)) {
    draw(shaft, CUBE_BODY_FILL, ARROW_WIDTH);
    draw(head, CUBE_BODY_FILL);
  }

  const image = surface.makeImageSnapshot();
  const png = image.encodeToBase64();
  for (const resource of [image, paint, surface]) resource.dispose();
  return `data:image/png;base64,${png}`;
}
