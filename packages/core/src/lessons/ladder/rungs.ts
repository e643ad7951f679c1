import { casesOfSet, type CaseSet } from '../../cases';
import type { Stage } from '../../results';

/** What a rung's drill is: its cases, cross practice, slow solves, or solves on the voice timer. */
export type RungPractice = 'cases' | 'cross' | 'slow' | 'solves';

export interface RungBatch {
  title: string;
  caseIds: string[];
  /** The first look of two-look OLL, where the corners don't count. */
  edgesOnly?: boolean;
}

export interface Rung {
  id: string;
  title: string;
  summary: string;
  /** How to practise it. */
  tips: string[];
  lessonId: string;
  /** The slowest and the fastest average at which it helps most. */
  startsAtMs: number;
  endsAtMs: number;
  /** A solver who averages less than this is taken to have learnt it. */
  outgrownBelowMs: number;
  /** So is a solver who knows the cases of any of these rungs. */
  impliedBy?: string[];
  /** Its lesson takes several sittings. */
  lessonInParts?: boolean;
  /** The stage that it speeds up. The first lessons serve them all. */
  stage: Stage | null;
  /** The rung that has to be learnt first. */
  after?: string;
  /** A rung that it is of little use without, so that its stage needs that one too. */
  pairedWith?: string;
  /** Why it can come before the weakest stage's own rung. */
  why?: string;
  practice: RungPractice;
  batches: RungBatch[];
  /** The cases of all its batches, in teaching order. */
  caseIds: string[];
}

const ids = (set: CaseSet, names: string): string[] =>
  names.split(' ').map((name) => `${set}-${name}`);

const shape = (set: CaseSet, title: string, except: readonly string[] = []): RungBatch => ({
  title,
  caseIds: casesOfSet(set)
    .filter(({ id, group }) => group === title && !except.includes(id))
    .map(({ id }) => id),
});

/** The cases whose algorithms make the yellow cross, as they look when only the edges count. */
export const EDGE_SHAPES: Record<string, { name: string; hold: string } | undefined> = {
  'OLL-45': { name: 'Line', hold: 'Hold the line across, from left to right.' },
  'OLL-44': { name: 'L', hold: 'Hold the two yellow edges at the front and right.' },
  'OLL-2': { name: 'Dot', hold: 'With no yellow edge on top, start from any side.' },
};

const YELLOW_EDGES = Object.keys(EDGE_SHAPES);

const RUNGS: Omit<Rung, 'lessonId' | 'caseIds'>[] = [
  {
    id: 'four-stages',
    title: 'From seven steps to four',
    summary: 'What Cross, F2L, OLL and PLL are, and how to time each by voice.',
    tips: [
      'Say “Check” after the cross, after two layers and after the yellow stage, then “Done”.',
      'Do ten voice solves. Train then names your weakest stage.',
      'Change one stage at a time, and keep your old steps for the rest.',
    ],
    startsAtMs: 90_000,
    endsAtMs: 60_000,
    outgrownBelowMs: 45_000,
    impliedBy: ['two-look-oll', 'two-look-pll', 'f2l'],
    stage: null,
    why: 'It shows the stages that everything else builds on.',
    practice: 'solves',
    batches: [],
  },
  {
    id: 'bottom-cross',
    title: 'Cross on the bottom',
    summary: 'Send each white edge straight home, with no daisy.',
    tips: [
      'Keep white down, and tilt the cube to look.',
      'Start with the edge that needs the fewest turns.',
      'Count your turns. Aim for 12, then 10.',
    ],
    startsAtMs: 90_000,
    endsAtMs: 60_000,
    outgrownBelowMs: 45_000,
    impliedBy: ['full-pll'],
    stage: 'cross',
    after: 'four-stages',
    practice: 'cross',
    batches: [],
  },
  {
    id: 'finger-tricks',
    title: 'Finger tricks',
    summary: 'Turn with your fingertips, in bursts, without letting go.',
    tips: [
      'Loop six Rightys slowly, until there are no gaps.',
      'Flick the top with your index fingers, and roll the sides with your wrists.',
      'In timed solves, try never to let go of the cube.',
    ],
    startsAtMs: 90_000,
    endsAtMs: 60_000,
    outgrownBelowMs: 45_000,
    impliedBy: ['full-pll'],
    stage: null,
    after: 'four-stages',
    why: 'An algorithm is best learnt with the right fingers from the start.',
    practice: 'solves',
    batches: [],
  },
  {
    id: 'two-look-oll',
    title: 'Two-look OLL',
    summary: 'Make the top yellow in two looks: edges, then corners.',
    tips: [
      'Learn two or three cases a day, one trigger at a time.',
      'Check how to hold the case before you turn.',
    ],
    startsAtMs: 60_000,
    endsAtMs: 45_000,
    outgrownBelowMs: 30_000,
    stage: 'oll',
    after: 'finger-tricks',
    pairedWith: 'two-look-pll',
    why: 'PLL algorithms work only once the top is yellow.',
    practice: 'cases',
    batches: [
      { title: 'First look: edges', caseIds: YELLOW_EDGES, edgesOnly: true },
      { title: 'Second look: corners', caseIds: ids('OLL', '27 26 21 22 23 24 25') },
    ],
  },
  {
    id: 'two-look-pll',
    title: 'Two-look PLL',
    summary: 'Finish the cube in two looks: corners, then edges.',
    tips: ['Find the headlights first.', 'Start with T and Ua: repeating them solves any PLL.'],
    startsAtMs: 60_000,
    endsAtMs: 45_000,
    outgrownBelowMs: 30_000,
    stage: 'pll',
    after: 'two-look-oll',
    pairedWith: 'two-look-oll',
    why: 'Without it, steps 6 and 7 spoil the yellow top.',
    practice: 'cases',
    batches: [
      { title: 'First look: corners', caseIds: ids('PLL', 'T Y') },
      { title: 'Second look: edges', caseIds: ids('PLL', 'Ua Ub H Z') },
    ],
  },
  {
    id: 'f2l',
    title: 'F2L pairs',
    summary: 'Join each corner to its edge, and put both in at once.',
    tips: [
      'Expect slower times for a week or two.',
      'Work each case out before you read its moves.',
    ],
    startsAtMs: 45_000,
    endsAtMs: 30_000,
    outgrownBelowMs: 25_000,
    lessonInParts: true,
    stage: 'f2l',
    after: 'four-stages',
    practice: 'cases',
    batches: [
      'Basic inserts',
      'Apart, white to the side',
      'Touching, white to the side',
      'White on top',
      'Corner in the slot',
      'Edge in the slot',
      'Both in the slot',
    ].map((title) => shape('F2L', title)),
  },
  {
    id: 'full-pll',
    title: 'Full PLL',
    summary: 'Fifteen more cases, and the last stage takes one look.',
    tips: [
      'Learn two or three at a time.',
      'Name the case from its bars, blocks and headlights before you turn.',
    ],
    startsAtMs: 30_000,
    endsAtMs: 20_000,
    outgrownBelowMs: 18_000,
    stage: 'pll',
    after: 'two-look-pll',
    practice: 'cases',
    batches: [
      { title: 'J and A perms', caseIds: ids('PLL', 'Ja Jb Aa Ab') },
      { title: 'R and F perms', caseIds: ids('PLL', 'Ra Rb F') },
      shape('PLL', 'G perms'),
      { title: 'The last diagonals', caseIds: ids('PLL', 'E V Na Nb') },
    ],
  },
  {
    id: 'plan-cross',
    title: 'Planning the cross',
    summary: 'See all four edges home before your first turn.',
    tips: [
      'Take as long as you need to plan, then solve with your eyes shut.',
      'Start with three-turn crosses, and go longer when most come out.',
      'Compare your plan with the shortest one.',
    ],
    startsAtMs: 30_000,
    endsAtMs: 20_000,
    outgrownBelowMs: 15_000,
    stage: 'cross',
    after: 'bottom-cross',
    practice: 'cross',
    batches: [],
  },
  {
    id: 'look-ahead',
    title: 'Look-ahead',
    summary: 'Turn slower and finish sooner, by never stopping to search.',
    tips: [
      'Turn at one slow, steady beat, and never stop.',
      'Watch the next pair, not the one in your hands.',
      'Judge it by the F2L split of your timed solves, over a dozen or more.',
    ],
    startsAtMs: 30_000,
    endsAtMs: 20_000,
    outgrownBelowMs: 15_000,
    stage: 'f2l',
    after: 'f2l',
    practice: 'slow',
    batches: [],
  },
  {
    id: 'full-oll',
    title: 'Full OLL',
    summary: 'The other 47 cases, one shape at a time.',
    tips: [
      'Finish one shape before you start the next.',
      'Use each new case in real solves at once.',
    ],
    startsAtMs: 20_000,
    endsAtMs: 0,
    outgrownBelowMs: 12_000,
    stage: 'oll',
    after: 'two-look-pll',
    practice: 'cases',
    batches: [
      'T shapes',
      'P shapes',
      'Squares',
      'C shapes',
      'W shapes',
      'Corners done',
      'Fish',
      'Small lightning',
      'Big lightning',
      'Small L shapes',
      'Lines',
      'Knight moves',
      'Awkward shapes',
      'Dots',
    ].map((title) => shape('OLL', title, YELLOW_EDGES)),
  },
];

export const ladderRungs: readonly Rung[] = RUNGS.map((rung) => ({
  ...rung,
  lessonId: `rung-${rung.id}`,
  caseIds: rung.batches.flatMap(({ caseIds }) => caseIds),
}));

/** All 119, in the order in which they are taught. */
export const ladderCaseIds: readonly string[] = ladderRungs.flatMap(({ caseIds }) => caseIds);

export function findRung(id: string): Rung | undefined {
  return ladderRungs.find((rung) => rung.id === id);
}

/** "60–45 s", or "Under 20 s". */
export function rungTimes({ startsAtMs, endsAtMs }: Rung): string {
  return endsAtMs > 0
    ? `${startsAtMs / 1000}–${endsAtMs / 1000} s`
    : `Under ${startsAtMs / 1000} s`;
}
