import type { Prompt } from '@cube-timer/core/coach/page.ts';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ChoiceOfWays, type Way } from './parts';
import type { Prompting } from './use-prompts';

interface PromptFooterProps {
  prompt: Prompt;
  prompting: Prompting;
  other: Way;
}

/** The answers to a question, or the ways to get more help with it. */
export function PromptFooter({ prompt, prompting, other }: PromptFooterProps): ReactElement {
  const { reply, isLast, choose, hint, tell } = prompting;
  const showMoves = { label: 'Show the moves', onPress: tell };
  return (
    <>
      {reply?.right === false && <Banner tone="warning" text={reply.text} />}
      {prompt.choices?.map((choice) => (
        <Button key={choice.label} label={choice.label} onPress={() => choose(choice)} />
      ))}
      {prompt.choices ? (
        <Button kind="quiet" icon="bulb-outline" {...showMoves} />
      ) : prompt.find ? (
        <ChoiceOfWays main={{ label: 'Show me', onPress: hint }} other={other} />
      ) : (
        <ChoiceOfWays main={showMoves} other={isLast ? other : { label: 'Hint', onPress: hint }} />
      )}
    </>
  );
}
