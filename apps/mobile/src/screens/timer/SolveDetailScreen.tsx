import { formatResult, formatTime, hasDate } from '@cube-timer/core/results';
import { inspectionPenalty } from '@cube-timer/core/timer';
import type { Solve } from '@cube-timer/shared/records';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShareButton } from '../../components/share/ShareButton';
import { useAppNavigation } from '../../flows/app-navigation';
import { useGoodSolve } from '../../flows/good-solve';
import { deleteSolve } from '../../flows/timer/edit-solve';
import { tryScrambleAgain } from '../../flows/timer/retry';
import { useHistoryLoaded, useRecord } from '../../store/records';
import type { ScreenProps } from '../../types/routes';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CubeNet } from '../../ui/cube/CubeNet';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Inline, TwoPanes } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { ClockDigits } from '../../ui/timer/ClockDigits';
import { Waiting } from '../../ui/Waiting';
import { MODE_NAMES } from './modes';
import { NoteForm } from './NoteForm';
import { PenaltyEditor } from './PenaltyEditor';
import { SCRAMBLE_HOLD, scrambledStickers } from './scramble-picture';
import { RETRY_REMARK, remarksOn } from './solve-remarks';
import { SolveQuestion } from './SolveQuestion';
import { SolveSheet } from './SolveSheet';
import { SplitsTable } from './SplitsTable';

const TIME_SIZE = 64;

function SolveHeadline({ solve }: { solve: Solve }): ReactElement {
  const session = useRecord('session', solve.sessionId);
  const inspection =
    solve.inspectionMs !== null &&
    inspectionPenalty(solve.inspectionMs) === 'none' &&
    `Inspection: ${formatTime(solve.inspectionMs)} s`;
  const lines = [
    solve.penalty === 'plus2' && `${formatTime(solve.timeMs)} + 2`,
    hasDate(solve) && format(solve.createdAt, 'd MMMM yyyy, HH:mm'),
    [MODE_NAMES[solve.mode], session?.name].filter(Boolean).join(' · '),
    inspection,
    ...remarksOn(solve),
    solve.retry && RETRY_REMARK,
  ];
  return (
    <View>
      <ClockDigits testID="detail-time" text={formatResult(solve)} size={TIME_SIZE} />
      {lines.map(
        (line, index) =>
          line && (
            <AppText key={index} variant="label" tone="muted" centred>
              {line}
            </AppText>
          ),
      )}
    </View>
  );
}

function ScrambleCard({ solve }: { solve: Solve }): ReactElement {
  const { scramble } = solve;
  const goodSolve = useGoodSolve(solve);
  const navigation = useAppNavigation();
  const stickers = scrambledStickers(scramble);
  return (
    <Card title="Scramble" detail={stickers ? SCRAMBLE_HOLD : undefined}>
      <AppText selectable>{scramble.trim() || 'None was saved with this solve.'}</AppText>
      {stickers && (
        <>
          <View style={styles.net}>
            <CubeNet stickers={stickers} />
          </View>
          {goodSolve && <Button {...goodSolve} icon="school-outline" />}
          <Button
            label="Try this scramble again"
            onPress={() => tryScrambleAgain(navigation, scramble)}
          />
          <Button
            label="Best white cross"
            onPress={() => navigation.navigate('CrossPractice', { scramble })}
          />
        </>
      )}
    </Card>
  );
}

export function SolveDetailScreen({ route, navigation }: ScreenProps<'SolveDetail'>): ReactElement {
  const solve = useRecord('solve', route.params.solveId);
  const historyLoaded = useHistoryLoaded();
  const [correcting, setCorrecting] = useState(false);
  if (!solve) {
    return (
      <Page title="Solve">
        {historyLoaded ? (
          <EmptyNotice
            title="This solve isn’t here"
            detail="It was deleted, or is on another device."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        ) : (
          <Waiting />
        )}
      </Page>
    );
  }
  const remove = async (): Promise<void> => {
    if (await deleteSolve(solve)) navigation.goBack();
  };
  return (
    <Page
      title="Solve"
      actions={
        <>
          <ShareButton subject={{ solves: [solve] }} />
          <IconButton label="Delete" icon="trash-outline" onPress={remove} />
        </>
      }
    >
      <TwoPanes
        first={
          <>
            <SolveHeadline solve={solve} />
            <SolveQuestion solve={solve} words="label" />
            <Inline wrap>
              <View style={styles.penalty}>
                <PenaltyEditor solve={solve} />
              </View>
              <Button label="Correct time" onPress={() => setCorrecting(true)} />
            </Inline>
            <SplitsTable solve={solve} />
          </>
        }
        second={
          <>
            <NoteForm key={solve.id} solve={solve} />
            <ScrambleCard solve={solve} />
          </>
        }
      />
      {correcting && (
        <SolveSheet solve={solve} opensAt="time" onClose={() => setCorrecting(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  penalty: { flexGrow: 1 },
  net: { alignSelf: 'center' },
});
