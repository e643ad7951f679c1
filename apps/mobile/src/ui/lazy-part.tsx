import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

/**
 * A component whose code loads when it first renders. `React.lazy` would hold its fallback on screen
 * for 300 ms, and remember a failed load for good. Here a failure goes to the error boundary, and the
 * next mount tries again.
 */
export function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Waiting?: ComponentType,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  return function LazyPart(props: Props): ReactElement | undefined {
    const [{ Part, error }, setOutcome] = useState<{
      Part?: ComponentType<Props>;
      error?: unknown;
    }>({ Part: loaded });
    useEffect(() => {
      if (Part) return;
      load().then(
        (component) => setOutcome({ Part: (loaded = component) }),
        (cause: unknown) => setOutcome({ error: cause }),
      );
    }, [Part]);
    if (error) throw error;
    return Part ? <Part {...props} /> : Waiting && <Waiting />;
  };
}
