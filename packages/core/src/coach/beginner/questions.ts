import type { Prompt } from '../page';
import type { CoachPage } from './coach-pages';
import { colourSchemeOf } from './colour-scheme';
import { beginnerSteps } from './steps';

/** What the coach asks before it tells: where the piece is, and then which moves it needs. */
export function questionsOn({
  step,
  caseId = '',
  piece,
  title,
  before,
  shown,
}: CoachPage): Prompt[] {
  const { text, choices } = beginnerSteps[step - 1].question;
  const find: Prompt = {
    title: `Find the ${title.toLowerCase()}`,
    text: 'Find it on your cube, then tap it on this one. Drag to look round.',
    shown: before,
    find: piece,
  };
  const choose: Prompt = {
    title,
    text: colourSchemeOf(before).reword(text),
    shown,
    choices: choices.map(({ label, cases }) => ({ label, right: cases.includes(caseId) })),
  };
  return [
    ...(piece ? [find] : []),
    ...(choose.choices?.some(({ right }) => right) ? [choose] : []),
  ];
}
