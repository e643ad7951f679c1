import { TOP_TURNS, casesOfSet, findCase } from '../../cases';
import { cfopPages, notationOf, solverWith, type CfopPage } from '../../coach/cfop';
import { isReadyToInsert } from '../../coach/cfop/pair-parts';
import { pairName, whereabouts } from '../../coach/cfop/pair-pages';
import { PAIR_SLOTS, SPINS, slotWithColours, type SlotName } from '../../coach/cfop/slots';
import { capitalised } from '../../coach/wording';
import { solveCross } from '../../cross';
import { applyMoves, pickOne, randomScramble, stickersAt } from '../../cube';
import { centreBeside, undone } from '../../cube/held-cube';
import type { Random } from '../../interfaces';
import {
  startingStickers,
  type CheckPage,
  type Claim,
  type LessonCube,
  type LessonPage,
  type TryPage,
  type WatchPage,
} from '../lesson';

// The F2L lesson's pages that the CFOP coach works out, so that their words are true of any cube.

interface Words {
  title: string;
  text: string;
}

/** A fresh case: one of these numbers, in one of these slots, at any angle and in any colours. */
interface Draw {
  title: string;
  cases: number[];
  slots: SlotName[];
}

export type PairEntry =
  | ({ kind: 'slot'; caseId: string; slot: SlotName } & Words)
  | ({ kind: 'which-idea' | 'which-moves' | 'insert' } & Draw)
  /** Plays the case of the question before it. */
  | { kind: 'answer' }
  | { kind: 'worked'; setup: string; step: number }
  | ({ kind: 'fresh-solve' } & Words);

const IDEAS = [
  { label: 'Insert them now', upTo: 4, when: 'they are joined, or three turns from home' },
  {
    label: 'Hide the corner',
    upTo: 16,
    when: 'both are on top, white faces sideways, and no insert fits yet',
  },
  { label: 'Hide the edge', upTo: 24, when: 'both are on top and white faces up' },
  { label: 'Lift the slot', upTo: 41, when: 'a piece is in the slot' },
];
const WRONG_CHOICES = 2;

/** One page of the coach's plan, with the moves that lead to it from a solved cube. */
interface Scene {
  setup: string;
  page: CfopPage;
  colours: string;
}

function scenesFrom(start: string): Scene[] {
  const scenes: Scene[] = [];
  let setup = start;
  for (const page of cfopPages(startingStickers({ setup }), 'W', solverWith())) {
    if (page.pair === undefined) break;
    scenes.push({ setup, page, colours: page.pair });
    setup += ` ${notationOf(page)}`;
  }
  return scenes;
}

function caseSetupIn(caseId: string, slot: SlotName): string {
  const { spins } = PAIR_SLOTS.filter(({ name }) => name === slot)[0];
  return undone(`${SPINS[spins]} ${findCase(caseId)?.defaultAlg ?? ''}`);
}

/** Only cases that need no rotation are set, so that the question is about the pair alone. */
function drawScene({ cases, slots }: Draw, random: Random): Scene {
  for (;;) {
    const mixedTop = `${pickOne(SPINS, random)} ${pickOne(casesOfSet('OLL'), random).defaultAlg}`;
    const pair = caseSetupIn(`F2L-${pickOne(cases, random)}`, pickOne(slots, random));
    const [scene] = scenesFrom(`${mixedTop} ${pair} ${pickOne(TOP_TURNS, random)}`);
    if (!notationOf(scene.page).startsWith('y')) return scene;
  }
}

function cubeOf({ setup, page, colours }: Scene): LessonCube {
  const focus = [`W${colours}`, colours, 'centres'];
  return { setup, focus, view: page.view, starts: { solvedTo: 'cross' } };
}

/** That the slot's edge matches its centres or, after a lift, that the cross is still whole. */
function endOf({ page: { after, caseId }, colours }: Scene): Claim {
  if (caseId === null) return { solvedTo: 'cross' };
  const { name, edge } = slotWithColours(after, colours);
  return { shows: { [name]: stickersAt(after, edge.map(centreBeside)) } };
}

function watch(scene: Scene, words: Words): WatchPage {
  const { title, text } = words;
  return {
    kind: 'watch',
    title,
    text,
    cube: cubeOf(scene),
    moves: scene.page.groups,
    ends: endOf(scene),
  };
}

function whereWords({ page: { before }, colours }: Scene): string {
  return whereabouts(before, slotWithColours(before, colours));
}

function whichIdea(scene: Scene, title: string): CheckPage {
  const number = findCase(scene.page.caseId ?? '')?.number ?? 0;
  const [right] = IDEAS.filter(({ upTo }) => number <= upTo);
  return {
    kind: 'check',
    title,
    text: whereWords(scene),
    cube: cubeOf(scene),
    choices: IDEAS.map(({ label, when }) => ({
      label,
      reply: label === right.label ? `Yes, because ${when}.` : `That is for when ${when}.`,
    })),
    answer: right.label,
  };
}

function whichMoves(scene: Scene, title: string, random: Random): CheckPage {
  const { before, groups } = scene.page;
  const answer = groups[0].moves;
  const [raise, , lower] = answer.split(' ').slice(-3);
  const wrong = TOP_TURNS.flatMap((aside) =>
    TOP_TURNS.slice(1).map((away) => `${aside} ${raise} ${away} ${lower}`.trim()),
  ).filter((moves) => !isReadyToInsert(applyMoves(before, moves), scene.colours));
  const labels = [answer];
  while (labels.length <= WRONG_CHOICES) {
    labels.push(
      pickOne(
        wrong.filter((moves) => !labels.includes(moves)),
        random,
      ),
    );
  }
  return {
    kind: 'check',
    title,
    text: `${whereWords(scene)} Follow each in your head. Which leaves only an insert to do?`,
    cube: cubeOf(scene),
    choices: labels.sort().map((label) => ({
      label,
      reply:
        label === answer
          ? `Yes. Then ${groups[1].moves} puts the pair in.`
          : 'After that, the pair would still have to be made. Follow the piece that stays on top.',
    })),
    answer,
  };
}

function insert(scene: Scene, title: string): TryPage {
  const { before } = scene.page;
  const { name } = slotWithColours(before, scene.colours);
  const layers = name.startsWith('F') ? [name[1], 'F', 'U'] : [name[1], 'U'];
  const moves = [...layers.flatMap((layer) => [layer, `${layer}'`]), 'U2'];
  return {
    kind: 'try',
    title,
    text: `${whereWords(scene)} Put the pair in, in four turns or fewer.`,
    cube: cubeOf(scene),
    buttons: moves.map((move) => ({ move })),
    moves: notationOf(scene.page),
    ends: endOf(scene),
    praise: `The ${pairName(scene.colours)} pair is in, with no rotation.`,
  };
}

function freshSolve({ title, text }: Words, random: Random): WatchPage {
  const scramble = randomScramble(random);
  const setup = `${scramble} ${solveCross(startingStickers({ setup: scramble }))}`;
  const scenes = scenesFrom(setup);
  const pairs = scenes.flatMap(({ colours }) => [`W${colours}`, colours]);
  return {
    kind: 'watch',
    title,
    text,
    cube: { setup, focus: [...pairs, 'centres'], starts: { solvedTo: 'cross' } },
    moves: scenes.map(({ page, colours }) => ({
      name: page.caseId === null ? 'Lift out' : capitalised(pairName(colours)),
      moves: notationOf(page),
    })),
    ends: endOf(scenes[scenes.length - 1]),
  };
}

/** Turns a lesson's entries into pages. They have to be given in order. */
export function pairPageMaker(random: Random): (entry: PairEntry) => LessonPage {
  let asked: Scene;
  return (entry) => {
    switch (entry.kind) {
      case 'slot':
        return watch(scenesFrom(caseSetupIn(entry.caseId, entry.slot))[0], entry);
      case 'which-idea':
        return whichIdea((asked = drawScene(entry, random)), entry.title);
      case 'which-moves':
        return whichMoves((asked = drawScene(entry, random)), entry.title, random);
      case 'insert':
        return insert(drawScene(entry, random), entry.title);
      case 'answer':
        return watch(asked, { title: 'Watch it done', text: asked.page.doing.join(' ') });
      case 'worked': {
        const scene = scenesFrom(entry.setup)[entry.step - 1];
        const { title, why, recipe } = scene.page;
        return watch(scene, { title, text: `${why} ${recipe}.` });
      }
      case 'fresh-solve':
        return freshSolve(entry, random);
    }
  };
}
