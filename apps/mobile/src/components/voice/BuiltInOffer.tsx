import type { ReactElement } from 'react';
import { useAppNavigation } from '../../flows/app-navigation';
import { reportingFailure } from '../../flows/report-failure';
import { useVoiceStatus } from '../../store/voice-status';
import { isReady, setVoiceAside, taught } from '../../store/voice-taught';
import { Button } from '../../ui/Button';

/** Returns a function that switches to the built-in recogniser, by way of teaching it if need be. */
export function useBuiltInSwitch(): () => void {
  const navigation = useAppNavigation();
  return () => {
    useVoiceStatus.setState({ failure: null });
    void reportingFailure(setVoiceAside(false));
    if (!isReady(taught.get())) navigation.navigate('TeachVoice');
  };
}

export function BuiltInOffer(): ReactElement {
  return <Button label="Use the built-in recogniser" onPress={useBuiltInSwitch()} />;
}
