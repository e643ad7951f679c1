import { outlineOf, type Picture } from './shapes';

const TYPEFACES =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** Paints with a browser's own canvas, which saves downloading Skia. It sizes the canvas too. */
export function paintCanvas(
  canvas: HTMLCanvasElement,
  { width, height, shapes }: Picture,
  scale: number,
): void {
  canvas.width = Math.ceil(Math.max(0, width) * scale);
  canvas.height = Math.ceil(height * scale);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('There is no memory for a picture.');
  context.scale(scale, scale);
  context.lineCap = context.lineJoin = 'round';

  for (const shape of shapes) {
    context.fillStyle = context.strokeStyle = shape.colour;
    if (shape.kind === 'text') {
      context.font = `${shape.bold ? 700 : 400} ${shape.size}px ${TYPEFACES}`;
      context.fillText(shape.text, shape.x, shape.y);
      continue;
    }
    context.beginPath();
    if (shape.kind === 'box') {
      context.roundRect(shape.x, shape.y, shape.width, shape.height, shape.radius);
    } else {
      for (const { x, y } of shape.points) context.lineTo(x, y);
    }
    if (shape.kind !== 'line') {
      context.closePath();
      context.fill();
    }
    const thickness = outlineOf(shape);
    if (thickness === 0) continue;
    context.lineWidth = thickness;
    context.stroke();
  }
}
