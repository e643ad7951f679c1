import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { logFault } from '../lib/device/faults';
import { loadSkia } from '../lib/device/skia';
import { lazyPart } from './lazy-part';

/**
 * Wraps a component that imports Skia, so that no screen waits for Skia to load. The caller reserves
 * the drawing's space and gives its text equivalent, which is all that shows if Skia can't load.
 */
export function lazyDrawing<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const Drawing = lazyPart(() => loadSkia().then(() => load()));
  return function LazyDrawing(props: Props): ReactElement {
    return (
      <ErrorBoundary fallback={null} onError={logFault}>
        <Drawing {...props} />
      </ErrorBoundary>
    );
  };
}
