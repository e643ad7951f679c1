import { useState, type ReactElement } from 'react';
import { handsFreeIntroduced, networkConsent, voiceIntroduced } from '../../store/voice-setup';
import { useVoiceStatus } from '../../store/voice-status';
import { isReady, taught } from '../../store/voice-taught';
import { useAppNavigation } from '../../flows/app-navigation';
import { reportingFailure } from '../../flows/report-failure';
import {
  askPermission,
  blockOf,
  needsConsent,
  permissionFor,
  refreshVoiceAccess,
  useVoiceAccess,
} from '../../flows/voice/access';
import { recogniserInUse, useRecogniserInUse } from '../../flows/voice/in-use';
import { useBuiltInSwitch } from './BuiltInOffer';
import { VoiceIntroSheet, type IntroAnswer, type VoiceIntro } from './VoiceIntroSheet';
import { VoiceNotice } from './VoiceNotice';

export interface VoiceGate {
  /** Voice can't be used until the user does what `notice` says. */
  blocked: boolean;
  /** Asks for whatever is still needed, and resolves with whether listening may begin. */
  request(): Promise<boolean>;
  notice: ReactElement | null;
  sheet: ReactElement | null;
}

interface GateOptions {
  offerTest?: boolean;
  /** For a screen where the words mean something else. The Timer's sheet is then still to come. */
  intro?: VoiceIntro;
  /** For teaching the built-in recogniser, which needs the microphone and nothing else. */
  teaching?: boolean;
}

type Reply = (answer: IntroAnswer, consents: boolean) => void;

/** Everything that comes before listening: the first-Arm sheet, consent and permission. */
export function useVoiceGate({ offerTest = true, intro, teaching }: GateOptions = {}): VoiceGate {
  const navigation = useAppNavigation();
  const status = useVoiceAccess();
  const inUse = useRecogniserInUse();
  const recogniser = teaching ? 'built-in' : inUse;
  const switchToBuiltIn = useBuiltInSwitch();
  const block = blockOf(recogniser, status, networkConsent.useValue());
  const introduced = intro ? handsFreeIntroduced : voiceIntroduced;
  const [reply, setReply] = useState<Reply | null>(null);
  const [listensNext, setListensNext] = useState(true);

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
    await reportingFailure(introduced.set(true));
    if (answer === 'test') navigation.navigate('KeywordTest');
    if (answer === 'built-in') switchToBuiltIn();
    return answer === 'listen';
  }

  async function request(toListen: boolean): Promise<boolean> {
    setListensNext(toListen);
    useVoiceStatus.setState({ failure: null });
    const access = await refreshVoiceAccess();
    // Decided afresh, since this may be the first that is known of the device.
    const chosen = teaching ? 'built-in' : recogniserInUse(access, taught.get());
    const permission = permissionFor(chosen, access);
    if (access.recogniser === 'insecure' || permission === 'denied') return false;
    const isNew = !voiceIntroduced.get() && !introduced.get();
    const isUntaught = chosen === 'built-in' && !isReady(taught.get());
    const needsSheet = isNew || isUntaught || needsConsent(chosen, access, networkConsent.get());
    if (needsSheet && !teaching && !(await introduce())) return false;
    return permission === 'granted' || askPermission(chosen);
  }

  const matter = block ?? status.failure ?? (status.unheard ? 'unheard' : null);
  return {
    blocked: block !== null,
    request: () => request(true),
    notice: matter && (
      <VoiceNotice matter={matter} recogniser={recogniser} onReview={() => void request(false)} />
    ),
    sheet: reply && (
      <VoiceIntroSheet
        intro={intro}
        offerTest={offerTest}
        listensNext={listensNext}
        onAnswer={reply}
      />
    ),
  };
}
