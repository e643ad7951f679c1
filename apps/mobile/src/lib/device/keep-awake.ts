import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { logFault } from './faults';

export function useScreenAwake(awake: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!awake) return;
    // A browser refuses the wake lock to a hidden or insecure page, and then there is none to release.
    const held = activateKeepAwakeAsync(tag).then(() => true, logFault);
    return () => {
      held.then((isHeld) => isHeld && deactivateKeepAwake(tag)).catch(logFault);
    };
  }, [awake, tag]);
}
