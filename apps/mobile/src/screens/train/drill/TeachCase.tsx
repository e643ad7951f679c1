import { algorithmFor, setupsOf, viewerGroups } from '@cube-timer/core/cases';
import { applyMoves } from '@cube-timer/core/cube';
import { movesOf, type Sequence } from '@cube-timer/core/playback';
import {
  cardCube,
  cardName,
  triggersToCopy,
  type DrillCard,
} from '@cube-timer/core/training/drill-card.ts';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MoveViewer } from '../../../components/viewer/MoveViewer';
import { useCaseProgress } from '../../../store/case-progress';
import { AppText, LimitedText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { CaseDiagram } from '../../../ui/cases/CaseDiagram';
import { Column, Inline } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { ProgressBar } from '../../../ui/ProgressBar';

const DIAGRAM_SIZE = 72;

interface TeachingPage {
  title: string;
  text: string;
  stickers: string;
  moves: Sequence;
}

function pagesFor(card: DrillCard, algorithm: string): TeachingPage[] {
  const [setup] = setupsOf(card.algCase);
  const solved = cardCube(card);
  const stickers = applyMoves(solved, setup);
  const triggers = triggersToCopy(algorithm);
  return [
    { title: 'Watch it', text: card.recognition, stickers, moves: viewerGroups(algorithm) },
    {
      title: `Set it up: ${setup}`,
      text: `${card.start} Hold yellow on top and green in front.`,
      stickers: solved,
      moves: setup,
    },
    ...triggers.map((moves, index) => ({
      title: `Copy: ${moves.map((group) => group.moves).join(' ')}`,
      text:
        triggers.length > 1
          ? `Part ${index + 1} of ${triggers.length}. Make it on your cube, and say the moves as you go.`
          : 'Make it on your cube, and say the moves as you go.',
      stickers: applyMoves(stickers, movesOf(triggers.slice(0, index).flat())),
      moves,
    })),
  ];
}

/** A case is watched, then copied a trigger at a time. The drill that follows is the recall. */
export function TeachCase({
  card,
  onTaught,
}: {
  card: DrillCard;
  onTaught: () => void;
}): ReactElement {
  const { algCase, byEdges } = card;
  const pages = pagesFor(card, algorithmFor(algCase, useCaseProgress()(algCase.id).userAlg));
  const [place, setPlace] = useState(0);
  const index = Math.min(place, pages.length - 1);
  const { title, text, stickers, moves } = pages[index];
  const isLast = index === pages.length - 1;
  const next = (): void => (isLast ? onTaught() : setPlace(index + 1));
  const previous = (): void => setPlace(Math.max(0, index - 1));
  return (
    <Page
      title={`Learn: ${cardName(card)}`}
      scrollKey={index}
      footer={
        <Inline>
          {index === 0 ? (
            <Button grow label="Just test me" onPress={onTaught} />
          ) : (
            <Button grow label="Previous" onPress={previous} />
          )}
          <Button grow kind="primary" label={isLast ? 'Try from memory' : 'Next'} onPress={next} />
        </Inline>
      }
    >
      <ProgressBar label="Progress" done={index + 1} total={pages.length} />
      <MoveViewer
        pinned
        stickers={stickers}
        moves={moves}
        view={algCase.set === 'F2L' ? 'top' : 'above'}
        narration={text}
        onPastEnd={next}
        onBeforeStart={previous}
        intro={
          <LimitedText>
            <Inline gap="md">
              <Column gap="xs" style={styles.words}>
                <AppText role="heading" aria-level={2} variant="heading">
                  {title}
                </AppText>
                <AppText variant="label" tone="muted">
                  {text}
                </AppText>
              </Column>
              {index === 0 && (
                <CaseDiagram decorative algCase={algCase} byEdges={byEdges} size={DIAGRAM_SIZE} />
              )}
            </Inline>
          </LimitedText>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
