import { COMMANDS, KEYWORDS } from '@cube-timer/core/keywords';
import { takeCount } from '@cube-timer/core/listening';
import { isCommand, type TaughtWord } from '@cube-timer/core/recogniser';
import { useState, type ReactElement } from 'react';
import { MEANINGS } from '../../../components/voice/KeywordList';
import { reportingFailure } from '../../../flows/report-failure';
import type { WordNames } from '../../../flows/voice/names';
import { forgetWord, taught } from '../../../store/voice-taught';
import { AppText } from '../../../ui/AppText';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Column } from '../../../ui/layout';
import { LinkRow, RowGroup } from '../../../ui/rows';

interface TaughtWordListProps {
  names: WordNames;
  onTeach: (word: TaughtWord, adding?: boolean) => void;
  onOwnWord: (word: TaughtWord) => void;
}

const GROUPS = [
  { label: 'In a solve', words: KEYWORDS },
  { label: 'Between solves, if you like', words: COMMANDS },
];

/** Every word that can be taught. Each opens what can be done with it. */
export function TaughtWordList({ names, onTeach, onOwnWord }: TaughtWordListProps): ReactElement {
  const { voice } = taught.useValue();
  const [open, setOpen] = useState<TaughtWord | null>(null);
  const isTaught = open !== null && takeCount(voice, open) > 0;
  const closingTo = (act: () => unknown) => (): void => {
    setOpen(null);
    act();
  };

  return (
    <>
      {GROUPS.map(({ label, words }) => (
        <RowGroup key={label} label={label}>
          {words.map((word) => {
            const takes = takeCount(voice, word);
            return (
              <LinkRow
                key={word}
                label={names[word]}
                help={MEANINGS[word]}
                trailing={takes > 0 && <Chip label={`${takes} takes`} inverted />}
                onPress={() => setOpen(word)}
              />
            );
          })}
        </RowGroup>
      ))}
      {open && (
        <BottomSheet title={`“${names[open]}”`} onClose={() => setOpen(null)}>
          <AppText tone="muted">
            {isTaught
              ? 'If it is being missed, add takes while you turn the cube.'
              : 'Say it three times, and it works from then on.'}
          </AppText>
          <Column gap="sm">
            <Button
              kind="primary"
              icon="mic"
              label={isTaught ? 'Add takes' : 'Teach it'}
              onPress={closingTo(() => onTeach(open, isTaught))}
            />
            {isTaught && <Button label="Teach it again" onPress={closingTo(() => onTeach(open))} />}
            <Button label="Use my own word" onPress={closingTo(() => onOwnWord(open))} />
            {isTaught && isCommand(open) && (
              <Button
                kind="danger"
                label="Forget this word"
                onPress={closingTo(() => reportingFailure(forgetWord(open)))}
              />
            )}
          </Column>
        </BottomSheet>
      )}
    </>
  );
}
