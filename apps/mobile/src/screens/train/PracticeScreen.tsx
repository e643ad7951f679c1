import type { ReactElement } from 'react';
import { openTab } from '../../flows/app-navigation';
import type { ScreenProps } from '../../types/routes';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';
import { STAGE_PRACTICES, StagePractice } from './practice/StagePractice';
import { parseTarget } from './target-param';

export function PracticeScreen({
  route: { params },
  navigation,
}: ScreenProps<'Practice'>): ReactElement {
  const practice = STAGE_PRACTICES.find((each) => each === params.practice);
  if (practice)
    return <StagePractice key={practice} practice={practice} target={parseTarget(params.target)} />;
  return (
    <Page title="Practice">
      <EmptyNotice
        title="There is no such practice"
        action={{ label: 'Open Train', onPress: () => openTab(navigation, 'Train') }}
      />
    </Page>
  );
}
