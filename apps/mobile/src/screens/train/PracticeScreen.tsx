import type { ReactElement } from 'react';
import { NoSuchPage } from '../../components/NoSuchPage';
import type { ScreenProps } from '../../types/routes';
import { STAGE_PRACTICES, StagePractice } from './practice/StagePractice';
import { parseTarget } from './target-param';

export function PracticeScreen({ route: { params } }: ScreenProps<'Practice'>): ReactElement {
  const practice = STAGE_PRACTICES.find((each) => each === params.practice);
  if (practice)
    return <StagePractice key={practice} practice={practice} target={parseTarget(params.target)} />;
  return <NoSuchPage thing="Practice" tab="Train" />;
}
