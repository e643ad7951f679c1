import { Platform } from 'react-native';
import type { SkiaModule } from '../../lib/device/skia';
import { outlineOf, type Picture } from './shapes';

/** Paints in memory and returns a PNG's data address. Skia's `Canvas` view would need Reanimated. */
export function paintPicture(
  { Skia, PaintStyle, StrokeCap, StrokeJoin, matchFont }: SkiaModule,
  { width, height, shapes }: Picture,
  scale: number,
): string {
  const surface = Skia.Surface.Make(Math.ceil(width * scale), Math.ceil(height * scale));
  if (!surface) throw new Error('There is no memory for a picture.');
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(scale, scale);
  const [fill, stroke] = [PaintStyle.Fill, PaintStyle.Stroke].map((style) => {
    const paint = Skia.Paint();
    paint.setAntiAlias(true);
    paint.setStyle(style);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    return paint;
  });

  for (const shape of shapes) {
    for (const paint of [fill, stroke]) paint.setColor(Skia.Color(shape.colour));
    if (shape.kind === 'text') {
      const fontFamily = Platform.OS === 'ios' ? 'Helvetica Neue' : 'sans-serif';
      const font = matchFont({
        fontFamily,
        fontSize: shape.size,
        fontWeight: shape.bold ? '700' : '400',
      });
      canvas.drawText(shape.text, shape.x, shape.y, fill, font);
      font.dispose();
      continue;
    }
    if (shape.kind === 'box') {
      const { radius = 0 } = shape;
      canvas.drawRRect({ rect: shape, rx: radius, ry: radius }, fill);
      continue;
    }
    const path = Skia.Path.Polygon([...shape.points], shape.kind === 'polygon');
    const thickness = outlineOf(shape);
    stroke.setStrokeWidth(thickness);
    if (shape.kind === 'polygon') canvas.drawPath(path, fill);
    if (thickness > 0) canvas.drawPath(path, stroke);
    path.dispose();
  }

  const image = surface.makeImageSnapshot();
  const png = image.encodeToBase64();
  for (const resource of [image, fill, stroke, surface]) resource.dispose();
  return `data:image/png;base64,${png}`;
}
