import type { ReactElement } from 'react';
import { readAloud } from '../../store/viewer-options';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Inline } from '../../ui/layout';
import { reportingFailure } from '../../flows/report-failure';
import { LevelMeter } from '../voice/LevelMeter';
import { CommandList } from './CommandList';
import { useHandsFree, type HandsFree } from './hands-free';
import { HandsFreeSwitch } from './HandsFreeSwitch';

interface VoiceOptionsProps {
  handsFree: HandsFree;
  /** Off where the playback controls already hold the switch. */
  withSwitch: boolean;
}

export function VoiceOptions({ handsFree, withSwitch }: VoiceOptionsProps): ReactElement {
  const reading = readAloud.useValue();
  const { on, listening, notice, sheet } = handsFree;
  return (
    <>
      <Inline>
        <Button
          role="switch"
          aria-checked={reading}
          label="Read aloud"
          icon={reading ? 'volume-high' : 'volume-medium-outline'}
          kind={reading ? 'primary' : 'outline'}
          onPress={() => void reportingFailure(readAloud.update((was) => !was))}
          grow
        />
        {withSwitch && <HandsFreeSwitch handsFree={handsFree} />}
      </Inline>
      {on && (
        <Card>
          <Inline spread wrap>
            <AppText variant="label" bold role="status">
              {listening ? 'Listening' : 'Starting…'}
            </AppText>
            <LevelMeter />
          </Inline>
          <CommandList />
        </Card>
      )}
      {withSwitch && notice}
      {sheet}
    </>
  );
}

interface SpokenPagingProps {
  onNext: () => void;
  onPrevious: () => void;
  /** Shows nothing while hands-free is off. */
  unobtrusive?: boolean;
}

/** For a page with no moves to step through, where Check and Cancel turn the page. */
export function SpokenPaging({
  onNext,
  onPrevious,
  unobtrusive,
}: SpokenPagingProps): ReactElement | null {
  const handsFree = useHandsFree((word) => {
    if (word === 'check') onNext();
    else if (word === 'cancel') onPrevious();
  });
  if (unobtrusive && !handsFree.on) return null;
  return <VoiceOptions handsFree={handsFree} withSwitch={handsFree.on} />;
}
