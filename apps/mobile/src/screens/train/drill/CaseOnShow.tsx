import { algorithmFor, caseNickname, caseTitle, joinAtTopTurn } from '@cube-timer/core/cases';
import { KNOWN_AFTER_RUN } from '@cube-timer/core/training';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import { useCaseProgress } from '../../../store/case-progress';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { AlgorithmText } from '../../../ui/cases/AlgorithmText';
import { CaseDiagram } from '../../../ui/cases/CaseDiagram';
import { StatusChip } from '../../../ui/cases/StatusChip';
import { Column, Inline, TwoPanes, useIsSideways, useIsTablet } from '../../../ui/layout';
import type { Showing } from '../../../flows/train/drill';

const DIAGRAM_SIZES = { short: 112, phone: 168, tablet: 300 };
const SHORT_BELOW_HEIGHT = 720;

function Algorithm({ showing: { algCase, setup } }: { showing: Showing }): ReactElement {
  const navigation = useAppNavigation();
  const algorithm = algorithmFor(algCase, useCaseProgress()(algCase.id).userAlg);
  return (
    <Column gap="xs">
      <AppText variant="caption" tone="muted">
        {algorithm === algCase.groupedAlg ? 'Algorithm' : 'Your algorithm'}
      </AppText>
      <AlgorithmText alg={joinAtTopTurn(joinAtTopTurn(setup.lineUp, algorithm), setup.finish)} />
      <Button
        kind="quiet"
        icon="cube-outline"
        label="Watch it in 3D"
        onPress={() => navigation.navigate('CaseDetail', { caseId: algCase.id })}
      />
    </Column>
  );
}

interface CaseOnShowProps {
  showing: Showing;
  /** The algorithm was asked for by voice. */
  asked: boolean;
  children: ReactNode;
}

export function CaseOnShow({ showing, asked, children }: CaseOnShowProps): ReactElement {
  const { algCase, setup } = showing;
  const { status, run } = useCaseProgress()(algCase.id);
  const [revealed, setRevealed] = useState<Showing | null>(null);
  const phone = useWindowDimensions().height < SHORT_BELOW_HEIGHT ? 'short' : 'phone';
  const sideways = useIsSideways();
  const wide = useIsTablet() && !sideways;
  const nickname = caseNickname(algCase);
  return (
    <TwoPanes
      stacked={sideways}
      first={
        <Inline gap="lg" wrap style={wide && styles.stacked}>
          <CaseDiagram
            algCase={algCase}
            stickers={setup.stickers}
            size={DIAGRAM_SIZES[wide ? 'tablet' : phone]}
          />
          <Column gap="xs" aria-live="polite" style={wide ? styles.centred : styles.names}>
            <AppText role="heading" aria-level={2} variant="title" testID="drill-case">
              {caseTitle(algCase)}
            </AppText>
            {nickname !== null && <AppText tone="muted">{nickname}</AppText>}
            <StatusChip status={status} />
            <AppText variant="label" tone="muted">
              {run > KNOWN_AFTER_RUN ? `${run} in a row` : `${run} of ${KNOWN_AFTER_RUN} in a row`}
            </AppText>
          </Column>
        </Inline>
      }
      second={
        <>
          <Column gap="xs">
            <AppText variant="caption" tone="muted">
              Setup, from solved, with yellow on top and green in front
            </AppText>
            <AppText variant="title" testID="drill-setup">
              {setup.moves}
            </AppText>
          </Column>
          {asked || revealed === showing ? (
            <Algorithm showing={showing} />
          ) : (
            <Button
              icon="eye-outline"
              label="Show algorithm"
              onPress={() => setRevealed(showing)}
            />
          )}
          {children}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', flexWrap: 'nowrap' },
  centred: { alignItems: 'center' },
  names: { flexGrow: 1, flexBasis: 120, alignItems: 'flex-start' },
});
