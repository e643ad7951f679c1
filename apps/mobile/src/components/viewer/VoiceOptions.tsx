import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { readAloud } from '../../store/viewer-options';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Inline } from '../../ui/layout';
import { reportingFailure } from '../../flows/report-failure';
import { LevelMeter } from '../voice/LevelMeter';
import { CommandList } from './CommandList';
import type { HandsFree } from './hands-free';

interface VoiceOptionsProps {
  handsFree: HandsFree;
  offerHandsFree: boolean;
}

export function VoiceOptions({ handsFree, offerHandsFree }: VoiceOptionsProps): ReactElement {
  const reading = readAloud.useValue();
  const { on, listening, toggle, notice, sheet } = handsFree;
  return (
    <>
      <Inline wrap>
        {(offerHandsFree || on) && (
          <Button
            role="switch"
            aria-checked={on}
            label="Hands-free"
            icon={on ? 'mic' : 'mic-outline'}
            kind={on ? 'primary' : 'outline'}
            onPress={toggle}
            style={styles.option}
          />
        )}
        <Button
          role="switch"
          aria-checked={reading}
          label="Read aloud"
          icon={reading ? 'volume-high' : 'volume-medium-outline'}
          kind={reading ? 'primary' : 'outline'}
          onPress={() => void reportingFailure(readAloud.update((was) => !was))}
          style={styles.option}
        />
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
      {notice}
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1 },
});
