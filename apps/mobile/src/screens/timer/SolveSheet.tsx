import { formatTime } from '@cube-timer/core/results';
import {
  correctedSplits,
  likelierWrongEnd,
  parseTypedTime,
  type WrongEnd,
} from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ShareSheet } from '../../components/share/ShareSheet';
import { useAppNavigation } from '../../flows/app-navigation';
import { useGoodSolve } from '../../flows/good-solve';
import { correctTime } from '../../flows/timer/edit-solve';
import { tryScrambleAgain } from '../../flows/timer/retry';
import { AppText } from '../../ui/AppText';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Selector, type Choice } from '../../ui/Selector';
import { TextField } from '../../ui/TextField';
import { SplitTimes } from '../../ui/timer/SplitTimes';
import { usualShares } from './usual-shares';

const ENDS: readonly Choice<WrongEnd>[] = [
  { value: 'start', label: 'The start' },
  { value: 'stop', label: 'The stop' },
];

export type SolveSheetPage = 'actions' | 'time';

interface PageProps {
  solve: Solve;
  onClose: () => void;
}

/** Plain seconds, since a phone's keypad has no colon. */
const inSeconds = (ms: number): string => (Math.floor(ms / 10) / 100).toFixed(2);

function TimeForm({
  solve,
  typed,
  onType,
  onClose,
}: PageProps & { typed: string; onType: (text: string) => void }): ReactElement {
  const [chosenEnd, setChosenEnd] = useState<WrongEnd>();
  const [shownError, setShownError] = useState<string>();
  const parsed =
    typed === inSeconds(solve.timeMs) ? { timeMs: solve.timeMs } : parseTypedTime(typed);
  const timeMs = parsed.timeMs ?? solve.timeMs;
  const wrong = chosenEnd ?? likelierWrongEnd(solve, timeMs, usualShares(solve));
  const splitsMs = correctedSplits(solve, timeMs, wrong);
  const save = async (): Promise<void> => {
    setShownError(parsed.error);
    if (parsed.error === undefined && (await correctTime(solve, timeMs, wrong))) onClose();
  };
  return (
    <>
      <TextField
        label="Time"
        help={`In seconds, without any +2. It was ${formatTime(solve.timeMs)}.`}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        value={typed}
        onChangeText={onType}
        onSubmitEditing={save}
        error={parsed.error && shownError}
      />
      {solve.splitsMs && (
        <Column gap="sm">
          <AppText variant="label">Which was mistimed?</AppText>
          <Selector label="Mistimed" choices={ENDS} value={wrong} onChange={setChosenEnd} />
          {splitsMs ? (
            <SplitTimes splitsMs={splitsMs} marked={wrong === 'start' ? 'cross' : 'pll'} preview />
          ) : (
            <AppText variant="label" tone="muted">
              The splits don’t fit that time, and will be cleared.
            </AppText>
          )}
        </Column>
      )}
      <Button kind="primary" label="Save" onPress={save} />
    </>
  );
}

function Actions({
  solve,
  onCorrect,
  onClose,
}: PageProps & { onCorrect: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const goodSolve = useGoodSolve(solve);
  const [sharing, setSharing] = useState(false);
  const closeAnd = (act: () => void) => (): void => {
    onClose();
    act();
  };
  return (
    <View>
      {goodSolve && (
        <LinkRow
          label={goodSolve.label}
          leading={<Icon name="school-outline" />}
          onPress={closeAnd(goodSolve.onPress)}
        />
      )}
      <LinkRow
        label="Try this scramble again"
        leading={<Icon name="repeat" />}
        onPress={closeAnd(() => tryScrambleAgain(navigation, solve.scramble))}
      />
      <LinkRow label="Correct time" leading={<Icon name="create-outline" />} onPress={onCorrect} />
      <LinkRow
        label="Share"
        leading={<Icon name="share-outline" />}
        onPress={() => setSharing(true)}
      />
      <LinkRow
        label="Note and details"
        leading={<Icon name="document-text-outline" />}
        onPress={closeAnd(() => navigation.navigate('SolveDetail', { solveId: solve.id }))}
      />
      {sharing && <ShareSheet subject={{ solves: [solve] }} onClose={() => setSharing(false)} />}
    </View>
  );
}

/** The rest of what can be done with a solve. Its pages share a sheet, as iOS can't swap two at once. */
export function SolveSheet({
  opensAt,
  ...shared
}: PageProps & { opensAt: SolveSheetPage }): ReactElement {
  const [page, setPage] = useState(opensAt);
  const [asStored] = useState(inSeconds(shared.solve.timeMs));
  const [typed, setTyped] = useState(asStored);
  return (
    <BottomSheet
      title={page === 'time' ? 'Correct time' : 'This solve'}
      unsaved={typed !== asStored}
      onClose={shared.onClose}
    >
      {page === 'time' ? (
        <TimeForm {...shared} typed={typed} onType={setTyped} />
      ) : (
        <Actions {...shared} onCorrect={() => setPage('time')} />
      )}
    </BottomSheet>
  );
}
