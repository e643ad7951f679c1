import type { Prompt } from '@cube-timer/core/coach/page.ts';
import { namePiece, pieceAt } from '@cube-timer/core/lessons';
import { useState } from 'react';

export interface Prompting {
  /** Undefined once the moves are to be shown. */
  prompt: Prompt | undefined;
  passed: number;
  isLast: boolean;
  /** What was said of the last answer. */
  reply?: { right: boolean; text: string };
  tap: (facelet: number) => void;
  choose: (choice: NonNullable<Prompt['choices']>[number]) => void;
  /** Said by someone whose hands are on the cube, where they may well have found the piece. */
  pass: () => void;
  hint: () => void;
  tell: () => void;
  back: () => void;
}

type Progress = Pick<Prompting, 'passed' | 'reply'>;

/** Takes a learner through a page's prompts. It starts again whenever `pageKey` changes. */
export function usePrompts(
  prompts: readonly Prompt[],
  pageKey: string,
  onHelped?: () => void,
): Prompting {
  const [kept, keep] = useState<Progress & { pageKey: string }>({ pageKey, passed: 0 });
  if (kept.pageKey !== pageKey) keep({ pageKey, passed: 0 });
  const progress: Progress = kept.pageKey === pageKey ? kept : { passed: 0 };
  const passed = Math.min(progress.passed, prompts.length);
  const prompt = prompts.at(passed);

  const praise = (text: string): void =>
    keep({ pageKey, passed: passed + 1, reply: { right: true, text } });
  const correct = (text: string): void => keep({ pageKey, passed, reply: { right: false, text } });
  const skipTo = (count: number): void => {
    onHelped?.();
    keep({ pageKey, passed: count });
  };
  return {
    prompt,
    passed,
    isLast: passed + 1 >= prompts.length,
    reply: progress.reply,
    tap(facelet) {
      if (!prompt?.find) return;
      // A finger easily lands on the wrong piece, so that is not counted as needing help.
      if (prompt.find.includes(facelet)) praise('Yes, you found it.');
      else correct(`That is the ${namePiece(prompt.shown, pieceAt(facelet))}. Try another.`);
    },
    choose({ label, right }) {
      if (right) return praise(`Yes. ${label}.`);
      onHelped?.();
      correct('Not that one. Look at the cube, and try again.');
    },
    pass: () => (prompt?.find ? keep({ pageKey, passed: passed + 1 }) : skipTo(passed + 1)),
    hint: () => skipTo(passed + 1),
    tell: () => skipTo(prompts.length),
    back: () => keep({ pageKey, passed: passed - 1 }),
  };
}
