import { useEffect, useState, type ReactElement } from 'react';
import { Image, PixelRatio, View } from 'react-native';
import { yieldToScreen } from '../../lib/device/yield';
import { logError } from '../../lib/device/errors';
import { loadSkia } from '../../lib/device/skia';
import { paintPicture } from './paint-picture';
import type { Picture } from './shapes';

/** Room for the whole case library at two sizes. */
const REMEMBERED_PICTURES = 300;
const PAINT_BETWEEN_FRAMES_MS = 8;

const painted = new Map<string, string>();
let queue: Promise<void> = Promise.resolve();
let busySinceMs = 0;

/** One at a time, with pauses, so that a screenful of diagrams never holds up a scroll or a tap. */
function paintInTurn(description: string, isWanted: () => boolean): Promise<void> {
  queue = queue
    .then(async () => {
      const skia = await loadSkia();
      if (performance.now() - busySinceMs > PAINT_BETWEEN_FRAMES_MS) {
        await yieldToScreen();
        busySinceMs = performance.now();
      }
      if (!isWanted() || painted.has(description)) return;
      if (painted.size >= REMEMBERED_PICTURES)
        painted.delete(painted.keys().next().value as string);
      painted.set(description, paintPicture(skia, JSON.parse(description), PixelRatio.get()));
    })
    .catch(logError);
  return queue;
}

/** Shapes drawn by Skia. It is decoration: the caller gives the words for a screen reader. */
export function Painting({ width, height, shapes }: Picture): ReactElement {
  const description = JSON.stringify({ width, height, shapes });
  const [latest, setLatest] = useState<string>();
  // The picture before stays up until the next is painted, so that nothing blinks.
  const uri = painted.get(description) ?? latest;

  useEffect(() => {
    if (width <= 0 || height <= 0) return;
    let wanted = true;
    void paintInTurn(description, () => wanted).then(
      () => wanted && setLatest(painted.get(description)),
    );
    return () => {
      wanted = false;
    };
  }, [description, width, height]);

  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      {uri !== undefined && (
        <Image
          testID="painting"
          alt=""
          source={{ uri }}
          fadeDuration={0}
          style={{ width, height }}
        />
      )}
    </View>
  );
}
