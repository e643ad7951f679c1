import { findCase, viewerGroups } from '@cube-timer/core/cases';
import { applyMoves } from '@cube-timer/core/cube';
import { cardCube, drillCard } from '@cube-timer/core/training/drill-card.ts';
import type { ReactElement } from 'react';
import { MoveViewer } from '../../components/viewer/MoveViewer';
import type { ScreenProps } from '../../types/routes';
import { AppText } from '../../ui/AppText';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';
import { orNotationError } from './notation-param';

/** A drill's case at the angle that its setup left, with the moves that the drill showed. */
export function CaseMovesScreen({
  route: { params },
  navigation,
}: ScreenProps<'CaseMoves'>): ReactElement {
  const algCase = findCase(params.caseId);
  const card = algCase && drillCard(algCase, params.look === 'first');
  const playing = orNotationError(
    () =>
      card && {
        stickers: applyMoves(cardCube(card), String(params.setup ?? '')),
        moves: viewerGroups(String(params.moves ?? '')),
      },
  );
  return (
    <Page title={card?.title ?? 'Case'}>
      {!playing || playing instanceof Error ? (
        <EmptyNotice
          title="These moves can’t be shown"
          detail={playing?.message ?? 'This link names none of the 119 cases.'}
          action={{ label: 'Open the library', onPress: () => navigation.replace('Library') }}
        />
      ) : (
        <MoveViewer
          {...playing}
          view={algCase?.set === 'F2L' ? 'top' : 'above'}
          intro={
            <AppText variant="label" tone="muted">
              As the setup left it, with yellow on top and green in front.
            </AppText>
          }
        />
      )}
    </Page>
  );
}
