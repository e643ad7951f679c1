import { holdNow, type PlayerPage, type Prompt } from '@cube-timer/core/coach/page.ts';
import { applyMoves } from '@cube-timer/core/cube';
import { movesOf } from '@cube-timer/core/playback';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useScreenAwake } from '../../lib/device/keep-awake';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/Button';
import { Cube3D } from '../../ui/cube/Cube3D';
import { NumberedList } from '../../ui/NumberedList';
import { Page } from '../../ui/Page';
import { ProgressBar } from '../../ui/ProgressBar';
import { HandsFreeScope } from '../viewer/hands-free';
import { PlayerPanes } from '../viewer/PlayerPanes';
import { useViewer } from '../viewer/use-viewer';
import { ViewerExtras } from '../viewer/ViewerExtras';
import { OnwardFooter } from './OnwardFooter';
import { SubHeading, type Way } from './parts';
import { PieceBrief } from './PieceBrief';
import { PromptFooter } from './PromptFooter';
import { usePrompts } from './use-prompts';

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
  /**
   * “Cancel” was said before the first move. It leads to the end of the last page, since the real
   * cube has made those moves and would be spoilt by making them again.
   */
  onBackOne: () => void;
  /** A question was answered wrongly, or passed over. */
  onHelped?: () => void;
  /** The footer's second button, once the moves are shown. */
  other: Way;
  /** Above the page, in place of the progress bar. */
  progress?: ReactNode;
  /** The method's own links, below the rest. They are told whether the answer is still hidden. */
  children?: (asking: boolean) => ReactNode;
}

function Directions({ page: { kind, why, recipe, doing } }: { page: PlayerPage }): ReactElement {
  return (
    <>
      {kind === 'piece' && <AppText>{why}</AppText>}
      {(doing.length > 1 || !recipe) && (
        <>
          <SubHeading>What to do</SubHeading>
          <NumberedList items={doing} />
        </>
      )}
    </>
  );
}

function Player({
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
  onBackOne,
  onHelped,
  other,
  progress = <ProgressBar label="Your solve" done={index} total={total} />,
  children,
}: CoachPlayerProps): ReactElement {
  // Both hands are on the cube, often for longer than the screen stays on untouched.
  useScreenAwake(useIsFocused());
  const prompting = usePrompts(prompts, page.before, onHelped);
  const prompt = move === 0 ? prompting.prompt : undefined;
  const moves = movesOf(page.groups);
  const hold = holdNow(page, applyMoves(page.before, moves.slice(0, move)));
  const recipe = page.recipe ?? '';
  const viewer = useViewer({
    stickers: prompt?.shown ?? page.shown,
    moves: prompt ? [] : page.groups,
    outcome: page.outcome,
    startAt: move,
    narration: `${(prompt ?? page).title}. ${hold.words} ${prompt?.text ?? `${page.why} ${recipe}`}`,
    onPosition: (position) => position !== move && onMove(position),
    onPastEnd: prompt ? prompting.pass : onNext,
    onBeforeStart: prompting.passed > 0 ? prompting.back : onBackOne,
  });
  const { cube, finished, send } = viewer.playback;
  const hasMoves = !prompt && moves.length > 0;
  const comparing = hasMoves && finished;

  const footer = prompt ? (
    <PromptFooter prompt={prompt} prompting={prompting} other={other} />
  ) : (
    <OnwardFooter
      played={finished}
      onNext={finished ? onNext : () => send({ type: 'jump', position: moves.length })}
      other={other}
    />
  );
  const praise = prompting.reply?.right ? prompting.reply.text : undefined;

  return (
    <Page
      title={title}
      actions={
        index > 0 && (
          <IconButton label="Previous piece" icon="arrow-undo-outline" onPress={onPrevious} />
        )
      }
      scrollKey={`${page.before} ${prompting.passed} ${comparing}`}
      footer={footer}
    >
      {progress}
      <PlayerPanes
        pinned
        viewer={viewer}
        intro={
          <PieceBrief
            title={comparing ? 'Does yours look like this?' : (prompt ?? page).title}
            hold={hold}
            news={comparing ? undefined : (praise ?? news)}
          >
            {prompt && <AppText>{prompt.text}</AppText>}
            {!prompt && !comparing && recipe !== '' && <AppText>{recipe}</AppText>}
            {page.kind === 'warning' && !comparing && <Banner tone="warning" text={page.why} />}
          </PieceBrief>
        }
        cube={
          <Cube3D
            {...cube}
            large={!hasMoves && !prompt?.choices}
            stickers={comparing ? page.after : cube.stickers}
            view={page.view}
            onStickerPress={prompt?.find && prompting.tap}
          />
        }
      >
        {comparing && <AppText>Drag the cube to check the other sides too.</AppText>}
        {!prompt && !comparing && <Directions page={page} />}
        <ViewerExtras viewer={viewer} offerHandsFree />
        {children?.(prompt !== undefined)}
      </PlayerPanes>
    </Page>
  );
}

/**
 * Coaches one page of a solve, in any method. It shows how the cube should look before it moves on,
 * and hands-free carries on from page to page.
 */
export function CoachPlayer(props: CoachPlayerProps): ReactElement {
  return (
    <HandsFreeScope>
      <Player {...props} />
    </HandsFreeScope>
  );
}
