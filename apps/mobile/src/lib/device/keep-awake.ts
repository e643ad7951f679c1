import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { logError } from './errors';

export function useScreenAwake(awake: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!awake) return;
    // A browser refuses the wake lock to a hidden or insecure page, and then there is none to release.
    const held = activateKeepAwakeAsync(tag).then(() => true, logError);
    return () => {
      held.then((isHeld) => isHeld && deactivateKeepAwake(tag)).catch(logError);
    };
  }, [awake, tag]);
}
