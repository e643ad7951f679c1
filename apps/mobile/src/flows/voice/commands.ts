import type { HeardKeyword, Keyword, LostReason } from '@cube-timer/core/interfaces';
import { acceptedKeywords } from '@cube-timer/core/keywords';
import { useRef } from 'react';
import { useKeywordListener } from './keyword-listener';

/** Plain hands-free control: each keyword acts once, as soon as it is heard. */
export function useVoiceCommands(
  active: boolean,
  onWord: (word: Keyword, heard: HeardKeyword) => void,
  onLost?: (reason: LostReason) => void,
): { listening: boolean } {
  const previous = useRef<HeardKeyword[]>([]);
  return useKeywordListener({
    active,
    expecting: 'go',
    onLost,
    onKeyword(heard) {
      if (!acceptedKeywords([...previous.current, heard]).includes(heard)) return;
      previous.current = [heard];
      onWord(heard.word, heard);
    },
  });
}
