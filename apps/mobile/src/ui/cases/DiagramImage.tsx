import { diagramShapes, type CaseSet } from '@cube-timer/core/cases';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, PixelRatio } from 'react-native';
import { logFault } from '../../lib/device/faults';
import { paintDiagram } from './paint-diagram';

interface DiagramImageProps {
  set: CaseSet;
  stickers: string;
  pattern?: string;
  size: number;
}

/** Room for the whole library at one size, and a long drill. */
const KEPT_IMAGES = 300;
const SLICE_MS = 8;

const images = new Map<string, string>();
const waiting = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Paints a few at a time, so that a long list opens and scrolls while it fills in. */
function paintWaiting(): void {
  const untilMs = performance.now() + SLICE_MS;
  for (const paint of waiting) {
    waiting.delete(paint);
    try {
      paint();
    } catch (error) {
      logFault(error);
    }
    if (performance.now() >= untilMs) break;
  }
  timer = waiting.size > 0 ? setTimeout(paintWaiting) : undefined;
}

function keep(key: string, uri: string): string {
  images.set(key, uri);
  if (images.size > KEPT_IMAGES) images.delete([...images.keys()][0]);
  return uri;
}

/** Shows a picture that Skia painted once: a browser has too few GL contexts for a canvas each. */
export function DiagramImage({
  set,
  stickers,
  pattern,
  size,
}: DiagramImageProps): ReactElement | null {
  const pixels = PixelRatio.getPixelSizeForLayoutSize(size);
  const key = [set, stickers, pattern, pixels].join();
  const [painted, setPainted] = useState({ key, uri: images.get(key) });
  const uri = (painted.key === key ? painted.uri : undefined) ?? images.get(key);

  useEffect(() => {
    if (uri !== undefined) return undefined;
    const paint = (): void =>
      setPainted({
        key,
        uri: keep(key, paintDiagram(diagramShapes(set, stickers, pattern), pixels)),
      });
    waiting.add(paint);
    timer ??= setTimeout(paintWaiting);
    return () => void waiting.delete(paint);
  }, [uri, key, set, stickers, pattern, pixels]);

  if (uri === undefined) return null;
  return (
    <Image
      testID="case-picture"
      source={{ uri }}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
