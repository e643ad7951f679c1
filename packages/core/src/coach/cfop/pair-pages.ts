import { caseTitle, type AlgCase } from '../../cases';
import { STICKER_PLACES, type Face } from '../../cube';
import { centreOf, isSolvedAt, turned, type Slot } from '../../cube/held-cube';
import type { Viewpoint } from '../../playback';
import type { Prompt } from '../page';
import { capitalised, listed, sidesName } from '../wording';
import { centreColour, colourName, pageFrom, spotlight, turnsInWords, type CfopPage } from './page';
import type { Lift, PairChoice, Route } from './pair-order';
import { pairParts } from './pair-parts';
import {
  PAIR_SLOTS,
  coloursOf,
  isFilled,
  openSlots,
  piecesOf,
  slotWithColours,
  type PairSlot,
} from './slots';

const FACING: Record<Face, string> = {
  U: 'up',
  D: 'down',
  F: 'you',
  B: 'away',
  R: 'right',
  L: 'left',
};

/** "green and red" */
export function pairName(colours: string): string {
  return listed([...colours].map(colourName));
}

/** "back-right slot" */
function slotName({ edge }: PairSlot): string {
  return `${sidesName(edge).replace(' ', '-')} slot`;
}

function placeOf(piece: Slot, own: PairSlot): string {
  const slot = PAIR_SLOTS.find(({ corner, edge }) => corner === piece || edge === piece);
  if (!slot) return `on top at the ${sidesName(piece)}`;
  return slot === own ? `in its own ${slotName(slot)}` : `stuck in the ${slotName(slot)}`;
}

/** Where the pair's two pieces are, and which way round. */
export function whereabouts(cube: string, slot: PairSlot): string {
  const [corner, edge] = piecesOf(cube, slot);
  const [crossSticker] = corner.filter((index) => cube[index] === centreOf(cube, 'D'));
  const cornerWords =
    corner === slot.corner && isSolvedAt(cube, corner)
      ? `solved in the ${slotName(slot)}`
      : `${placeOf(corner, slot)}, ${centreColour(cube, 'D')} facing ${FACING[STICKER_PLACES[crossSticker].face]}`;
  const onTop = STICKER_PLACES[edge[0]].face === 'U';
  const edgeWords =
    edge === slot.edge
      ? `${isSolvedAt(cube, edge) ? 'solved' : 'flipped'} in the ${slotName(slot)}`
      : `${placeOf(edge, slot)}${onTop ? `, ${colourName(cube[edge[0]])} up` : ''}`;
  return `The corner is ${cornerWords}. The edge is ${edgeWords}.`;
}

function reasonFor({ route, rival, sequel, looksAhead }: PairChoice): string {
  const turns = turnsInWords(route.turns) + (route.lifts.length > 0 ? ' in all' : '');
  if (!rival) return `It is the last pair, and takes ${turns}.`;
  if (route.turns < rival.turns) return `It goes next as the shortest pair: ${turns}.`;
  if (!looksAhead) return `No pair is shorter than its ${turns}.`;
  const leaves = sequel
    ? `leaves a pair of ${turnsInWords(sequel.turns)}`
    : 'solves what is left along the way';
  return route.turns === rival.turns
    ? `No pair is shorter than its ${turns}, and it ${leaves}.`
    : `${capitalised(pairName(rival.colours))} is shorter, but this one ${leaves}, so it saves turns overall.`;
}

/** "F2L 7 (apart, white to the side)" */
function caseWords(algCase: AlgCase, cube: string): string {
  const group = algCase.group.toLowerCase().replace('white', centreColour(cube, 'D'));
  return `${caseTitle(algCase)} (${group.replace('inserts', 'insert')})`;
}

function viewOf({ name }: PairSlot): Viewpoint {
  return name.endsWith('L') ? 'left' : 'top';
}

function showPair(cube: string, slot: PairSlot): string {
  return spotlight(cube, piecesOf(cube, slot).flat());
}

function findPrompts(cube: string, { slot, colours }: Route): Prompt[] {
  const isLast = openSlots(cube).length === 1;
  const cross = centreColour(cube, 'D');
  return [
    {
      title: isLast ? 'Find the last pair' : 'Find the next pair',
      text: isLast
        ? 'Find the corner and the edge for the empty slot. How would you pair them up?'
        : `Look for a corner with ${cross} on it, and the edge with its other two colours. Which pair would you solve, and how?`,
      shown: cube,
    },
    {
      title: `Try the ${pairName(colours)} pair`,
      text: whereabouts(cube, slot),
      shown: showPair(cube, slot),
    },
  ];
}

function liftPage(
  cube: string,
  choice: PairChoice,
  { from, moves }: Lift,
  isFirst: boolean,
): CfopPage {
  const { route } = choice;
  const [corner, edge] = piecesOf(cube, route.slot);
  const stuck = [corner === from.corner && 'corner', edge === from.edge && 'edge'];
  const pieces = `the ${stuck.filter(Boolean).join(' and ')}`;
  const recipe = `Lift ${pieces} out of the ${slotName(from)} first: ${moves}`;
  return pageFrom(cube, {
    stage: 'f2l',
    caseId: null,
    pair: route.colours,
    title: `Free the ${pairName(route.colours)} pair`,
    why: [whereabouts(cube, route.slot), ...(isFirst ? [reasonFor(choice)] : [])].join(' '),
    recipe,
    doing: [`${moves} raises that slot, takes ${pieces} away, and lowers it again.`],
    outcome: whereabouts(turned(cube, moves), route.slot),
    shown: showPair(cube, route.slot),
    groups: [{ name: 'Lift out', moves }],
    view: viewOf(from),
    prompts: isFirst ? findPrompts(cube, route) : [],
  });
}

function outcomeOf(cube: string, after: string, colours: string): string {
  const alsoIn = openSlots(cube)
    .map((slot) => coloursOf(cube, slot))
    .filter((other) => other !== colours && isFilled(after, slotWithColours(after, other)));
  const left = openSlots(after).length;
  return [
    `The ${pairName(colours)} pair is in.`,
    ...alsoIn.map((other) => `So is ${pairName(other)}.`),
    left > 0 ? `${left} to go.` : 'Two layers are done.',
  ].join(' ');
}

function pairPage(cube: string, choice: PairChoice): CfopPage {
  const { slot, colours, pair, lifts } = choice.route;
  const { rotation, pairUp, insert, joined } = pairParts(cube, colours, pair.moves);
  const after = turned(cube, pair.moves);
  const held = slotWithColours(turned(cube, rotation), colours);
  const target = slotWithColours(after, colours);
  const where = whereabouts(cube, slot);
  const parts = [rotation, pairUp, insert].filter(Boolean).join(', then ');
  const recipe = `${caseWords(pair.algCase, cube)}: ${parts}`;
  const shown = showPair(cube, slot);
  const doing = [
    rotation && `${rotation} turns the cube, so that the slot is at the ${sidesName(held.edge)}.`,
    pairUp && `Pair up: ${pairUp} ${joined ? 'joins the two pieces' : 'leaves a basic insert'}.`,
    `Insert: ${insert} ${joined ? 'puts the pair' : 'joins the pieces on their way'} into the ${slotName(target)}.`,
  ];
  const freed = [{ title: `Now solve the ${pairName(colours)} pair`, text: where, shown }];
  return pageFrom(cube, {
    stage: 'f2l',
    caseId: pair.algCase.id,
    pair: colours,
    title: `The ${pairName(colours)} pair`,
    why: lifts.length > 0 ? where : `${where} ${reasonFor(choice)}`,
    recipe,
    doing: doing.filter(Boolean),
    outcome: outcomeOf(cube, after, colours),
    shown,
    groups: [
      { name: 'Turn the cube', moves: rotation },
      { name: 'Pair up', moves: pairUp },
      { name: 'Insert', moves: insert },
    ],
    view: viewOf(held),
    prompts: lifts.length > 0 ? freed : findPrompts(cube, choice.route),
  });
}

/** A page for each lift that the pair needs, and then its own. */
export function pairPages(cube: string, choice: PairChoice): CfopPage[] {
  const pages: CfopPage[] = [];
  const now = (): string => pages.at(-1)?.after ?? cube;
  for (const lift of choice.route.lifts) pages.push(liftPage(now(), choice, lift, now() === cube));
  return [...pages, pairPage(now(), choice)];
}
