import { STAGES, STAGE_NAMES, formatTime } from '@cube-timer/core/results';
import { RADII, SPACE, type Palette } from '@cube-timer/shared/tokens';
import type { Picture, Shape } from '../../ui/painting/shapes';
import type { ShareContent } from './share-content';

const MARGIN = SPACE.xl;
const BAR_GAP = 2;
const BAR_MIN_PITCH = 6;
const DETAIL_SIZE = 14;
const DETAIL_LINE_HEIGHT = 20;
const DETAIL_MAX_LINES = 4;
/** The two painters can't be asked for a text's width, so lines are broken by a generous guess. */
const CHARACTER_WIDTH = 0.56 * DETAIL_SIZE;

function brokenIntoLines(text: string, width: number): string[] {
  const most = Math.floor(width / CHARACTER_WIDTH);
  const lines = (
    text.match(new RegExp(`\\S.{0,${most - 1}}(?=\\s|$)|\\S{${most}}`, 'g')) ?? []
  ).map((line) => line.trim());
  return lines.length > DETAIL_MAX_LINES ? [...lines.slice(0, DETAIL_MAX_LINES - 1), '…'] : lines;
}

function splitBar(splitsMs: number[], y: number, width: number, palette: Palette): Shape[] {
  const totalMs = splitsMs.reduce((sum, ms) => sum + ms) || 1;
  let x: number = MARGIN;
  return STAGES.map((stage, index) => {
    // Even a skipped stage stays visible.
    const pitch =
      BAR_MIN_PITCH +
      ((width + BAR_GAP - STAGES.length * BAR_MIN_PITCH) * splitsMs[index]) / totalMs;
    x += pitch;
    return {
      kind: 'box',
      colour: palette.stage[stage],
      x: x - pitch,
      y,
      width: pitch - BAR_GAP,
      height: 14,
      radius: RADII.xs,
    };
  });
}

/** A card with the time, its split bar and its detail, as high as they need. */
export function sharePictureOf(
  { heading, time, splitsMs, detail }: ShareContent,
  width: number,
  palette: Palette,
): Picture {
  const inner = width - 2 * MARGIN;
  const shapes: Shape[] = [];
  let y: number = MARGIN;
  const write = (
    text: string,
    size: number,
    colour: string,
    x: number = MARGIN,
    bold = false,
  ): void => {
    shapes.push({ kind: 'text', text, size, colour, x, y, bold });
  };

  y += 12;
  write(heading, 13, palette.muted);
  y += 58;
  write(time, Math.min(56, Math.floor(inner / (0.6 * time.length))), palette.text, MARGIN, true);
  y += SPACE.md;
  if (splitsMs) {
    shapes.push(...splitBar(splitsMs, y + SPACE.xs, inner, palette));
    const top = y;
    STAGES.forEach((stage, index) => {
      const x = MARGIN + (index * inner) / STAGES.length;
      y = top + 40;
      shapes.push({
        kind: 'box',
        colour: palette.stage[stage],
        x,
        y: y - 8,
        width: 8,
        height: 8,
        radius: RADII.xs,
      });
      write(STAGE_NAMES[stage], 12, palette.muted, x + SPACE.md);
      y += 21;
      write(formatTime(splitsMs[index]), 17, palette.text, x, true);
    });
    y += SPACE.md;
  }
  for (const line of brokenIntoLines(detail, inner)) {
    y += DETAIL_LINE_HEIGHT;
    write(line, DETAIL_SIZE, palette.text);
  }
  y += SPACE.xxxl;
  write('Voice Cube Timer', 12, palette.muted, MARGIN, true);

  const height = y + MARGIN;
  return {
    width,
    height,
    shapes: [{ kind: 'box', colour: palette.card, x: 0, y: 0, width, height }, ...shapes],
  };
}
