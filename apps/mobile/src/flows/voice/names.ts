import type { Keyword } from '@cube-timer/core/interfaces';
import { keywordNames } from '@cube-timer/core/keywords';
import { useUserProfile } from '../../store/user-profile';

/** The words to ask this user for. */
export function useKeywordNames(): Record<Keyword, string> {
  return keywordNames(useUserProfile().voiceLocale);
}
