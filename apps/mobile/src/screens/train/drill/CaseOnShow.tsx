import { algorithmFor, joinAtTopTurn } from '@cube-timer/core/cases';
import { KNOWN_AFTER_RUN } from '@cube-timer/core/training';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import type { Showing } from '../../../flows/train/drill';
import { useCaseProgress } from '../../../store/case-progress';
import { drillHidesNames } from '../../../store/training';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { AlgorithmText } from '../../../ui/cases/AlgorithmText';
import { CaseDiagram } from '../../../ui/cases/CaseDiagram';
import { StatusChip } from '../../../ui/cases/StatusChip';
import { Column, Inline, TwoPanes, useIsSideways, useIsTablet } from '../../../ui/layout';

const DIAGRAM_SIZES = { short: 112, phone: 144, tablet: 300 };
const SHORT_BELOW_HEIGHT = 720;

function CaseName({ showing: { card } }: { showing: Showing }): ReactElement {
  const { status, run } = useCaseProgress()(card.algCase.id);
  return (
    <>
      <Inline wrap style={styles.names}>
        <AppText role="heading" aria-level={2} variant="title" testID="drill-case">
          {card.title}
        </AppText>
        {card.nickname !== null && (
          <AppText variant="label" tone="muted">
            {card.nickname}
          </AppText>
        )}
      </Inline>
      <Inline wrap>
        <StatusChip status={status} />
        <AppText variant="caption" tone="muted">
          {status !== 'known' && `${run} of ${KNOWN_AFTER_RUN} in a row`}
          {status === 'known' && run > 0 && `${run} in a row`}
        </AppText>
      </Inline>
    </>
  );
}

interface CaseOnShowProps {
  showing: Showing;
  /** The algorithm was asked for by voice. */
  asked: boolean;
  children: ReactNode;
}

export function CaseOnShow({ showing, asked, children }: CaseOnShowProps): ReactElement {
  const navigation = useAppNavigation();
  const { card, setup } = showing;
  const { algCase, byEdges } = card;
  const [revealedFor, setRevealedFor] = useState<Showing | null>(null);
  const revealed = asked || revealedFor === showing;
  const named = !drillHidesNames.useValue() || revealed;
  const short = useWindowDimensions().height < SHORT_BELOW_HEIGHT;
  const sideways = useIsSideways();
  const wide = useIsTablet() && !sideways;
  const algorithm = algorithmFor(algCase, useCaseProgress()(algCase.id).userAlg);
  const moves = joinAtTopTurn(joinAtTopTurn(setup.lineUp, algorithm), setup.finish);
  const watch = (): void =>
    navigation.navigate('CaseMoves', {
      caseId: algCase.id,
      setup: setup.moves,
      moves,
      ...(byEdges && { look: 'first' }),
    });
  const heading = (
    <Column gap="xs" aria-live="polite" style={[styles.heading, !wide && styles.beside]}>
      {named ? (
        <CaseName showing={showing} />
      ) : (
        <AppText role="heading" aria-level={2} variant="heading" testID="drill-case">
          Which case is it?
        </AppText>
      )}
      {revealed ? (
        <Button icon="cube-outline" label="Watch it in 3D" onPress={watch} />
      ) : (
        <Button icon="eye-outline" label="Show algorithm" onPress={() => setRevealedFor(showing)} />
      )}
    </Column>
  );
  return (
    <TwoPanes
      stacked={sideways}
      first={
        <Inline gap="lg" wrap style={wide && styles.centred}>
          <CaseDiagram
            algCase={algCase}
            stickers={setup.stickers}
            byEdges={byEdges}
            decorative={!named || byEdges}
            size={DIAGRAM_SIZES[wide ? 'tablet' : short ? 'short' : 'phone']}
          />
          {!wide && heading}
        </Inline>
      }
      second={
        <>
          {wide && heading}
          {revealed && (
            <Column gap="xs">
              <AppText variant="caption" tone="muted">
                {algorithm === algCase.groupedAlg ? 'Algorithm' : 'Your algorithm'}
              </AppText>
              <AlgorithmText alg={moves} />
            </Column>
          )}
          <Column gap="xs">
            <AppText variant="caption" tone="muted">
              Setup, with yellow on top and green in front
            </AppText>
            <AppText variant={short ? 'heading' : 'title'} testID="drill-setup">
              {setup.moves}
            </AppText>
            <AppText variant="caption" tone="muted">
              {card.start}
            </AppText>
          </Column>
          {children}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  heading: { alignItems: 'flex-start' },
  beside: { flexGrow: 1, flexBasis: 160 },
  names: { maxWidth: '100%', rowGap: 0, alignItems: 'baseline' },
});
