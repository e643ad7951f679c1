import { useState, type ReactElement } from 'react';
import { logFault } from '../../lib/device/faults';
import { askForMicrophone } from '../../lib/voice/platform';
import { networkConsent, voiceIntroduced } from '../../store/voice-setup';
import { useVoiceStatus } from '../../store/voice-status';
import { useAppNavigation } from '../app-navigation';
import { reportingFailure } from '../report-failure';
import { blockOf, needsConsent, refreshVoiceAccess, useVoiceAccess } from './access';
import { VoiceIntroSheet, type IntroAnswer } from './VoiceIntroSheet';
import { VoiceNotice } from './VoiceNotice';

export interface VoiceGate {
  /** Voice can't be used until the user does what `notice` says. */
  blocked: boolean;
  /** Asks for whatever is still needed, and resolves with whether listening may begin. */
  request(): Promise<boolean>;
  notice: ReactElement | null;
  sheet: ReactElement | null;
}

type Reply = (answer: IntroAnswer, consents: boolean) => void;

async function obtainPermission(): Promise<boolean> {
  if (useVoiceStatus.getState().access?.permission === 'granted') return true;
  const granted = (await askForMicrophone().catch(logFault)) === true;
  useVoiceStatus.setState({ refused: granted ? null : 'permission' });
  await refreshVoiceAccess();
  return granted;
}

/** Everything that comes before listening: the first-Arm sheet, consent and permission. */
export function useVoiceGate({ offerTest = true } = {}): VoiceGate {
  const navigation = useAppNavigation();
  const status = useVoiceAccess();
  const block = blockOf(status, networkConsent.useValue());
  const [reply, setReply] = useState<Reply | null>(null);

  async function introduce(): Promise<boolean> {
    const [answer, consents] = await new Promise<Parameters<Reply>>((resolve) =>
      setReply(
        (): Reply =>
          (...given) =>
            resolve(given),
      ),
    );
    setReply(null);
    if (answer === 'refuse') useVoiceStatus.setState({ refused: 'consent' });
    if (answer === 'refuse' || answer === 'close') return false;
    if (consents && !(await reportingFailure(networkConsent.set(true)))) return false;
    await reportingFailure(voiceIntroduced.set(true));
    if (answer === 'test') navigation.navigate('KeywordTest');
    return answer === 'listen';
  }

  async function request(): Promise<boolean> {
    useVoiceStatus.setState({ trouble: null });
    const access = await refreshVoiceAccess();
    if (access.recogniser !== 'present' || access.permission === 'denied') return false;
    if ((!voiceIntroduced.get() || needsConsent(access)) && !(await introduce())) return false;
    return obtainPermission();
  }

  const matter = block ?? status.trouble;
  return {
    blocked: block !== null,
    request,
    notice: matter && <VoiceNotice matter={matter} onReview={() => void request()} />,
    sheet: reply && <VoiceIntroSheet offerTest={offerTest} onAnswer={reply} />,
  };
}
