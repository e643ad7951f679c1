import type { PlayerPage, Prompt } from '@cube-timer/core/coach/page.ts';
import { movesOf } from '@cube-timer/core/playback';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useScreenAwake } from '../../lib/device/keep-awake';
import { IconButton } from '../../ui/Button';
import { NumberedList } from '../../ui/NumberedList';
import { Page } from '../../ui/Page';
import { ProgressBar } from '../../ui/ProgressBar';
import { MoveViewer } from '../viewer/MoveViewer';
import { OnwardFooter } from './OnwardFooter';
import { Afterwards, ChoiceOfWays, SubHeading, type Way } from './parts';
import { PieceBrief } from './PieceBrief';

interface CoachPlayerProps {
  /** For the top bar. */
  title: string;
  page: PlayerPage;
  /** The page's place among the `total` of the solve. */
  index: number;
  total: number;
  /** Shown one at a time before the page itself, so that the learner tries first. */
  prompts?: readonly Prompt[];
  /** A line above the page's title. */
  news?: string;
  /** How many of the page's moves have been made. */
  move: number;
  onMove: (move: number) => void;
  onNext: () => void;
  onPrevious: () => void;
  /** The footer's second button, once the moves are shown. */
  other: Way;
  /** Above the page, in place of the progress bar. */
  progress?: ReactNode;
  /** The method's own links, below the rest. They are told whether the answer is still hidden. */
  children?: (asking: boolean) => ReactNode;
}

/** Coaches one page of a solve, in any method. Hands-free carries on from page to page. */
export function CoachPlayer({
  title,
  page,
  index,
  total,
  prompts = [],
  news,
  move,
  onMove,
  onNext,
  onPrevious,
  other,
  progress = <ProgressBar label="Your solve" done={index} total={total} />,
  children,
}: CoachPlayerProps): ReactElement {
  // Both hands are on the cube, often for longer than the screen stays on untouched.
  useScreenAwake(useIsFocused());
  const [seen, setSeen] = useState({ before: page.before, count: 0 });
  if (seen.before !== page.before) setSeen({ before: page.before, count: 0 });
  const passed = seen.before === page.before ? Math.min(seen.count, prompts.length) : 0;
  const pass = (count: number): void => setSeen({ before: page.before, count });
  const prompt = move === 0 ? prompts.at(passed) : undefined;

  const tell = { label: 'Show the moves', onPress: () => pass(prompts.length) };
  const hint = { label: 'Hint', onPress: () => pass(passed + 1) };
  const footer = prompt ? (
    <ChoiceOfWays main={tell} other={passed + 1 < prompts.length ? hint : other} />
  ) : (
    <OnwardFooter played={move === movesOf(page.groups).length} onNext={onNext} other={other} />
  );
  const told = prompt ? { ...page, ...prompt, why: prompt.text, recipe: '' } : page;

  return (
    <Page
      title={title}
      actions={
        index > 0 && (
          <IconButton label="Previous piece" icon="arrow-undo-outline" onPress={onPrevious} />
        )
      }
      scrollKey={`${page.before} ${passed}`}
      footer={footer}
    >
      {progress}
      <MoveViewer
        offerHandsFree
        stickers={told.shown}
        moves={prompt ? [] : page.groups}
        view={page.view}
        outcome={page.outcome}
        startAt={move}
        intro={<PieceBrief page={told} news={news} />}
        narration={`${told.title}. ${page.hold.words} ${told.why} ${told.recipe.replace(/× (\d)/, '$1 times')}`}
        onPosition={(position) => position !== move && onMove(position)}
        onPastEnd={prompt ? hint.onPress : onNext}
        onBeforeStart={passed > 0 ? () => pass(passed - 1) : onPrevious}
      >
        {!prompt && page.doing.length > 1 && (
          <>
            <SubHeading>What to do</SubHeading>
            <NumberedList items={page.doing} />
          </>
        )}
        {!prompt && <Afterwards stickers={page.after} view={page.view} text={page.outcome} />}
        {children?.(prompt !== undefined)}
      </MoveViewer>
    </Page>
  );
}
