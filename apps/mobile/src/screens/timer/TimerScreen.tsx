import type { ReactElement } from 'react';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';

export function TimerScreen(): ReactElement {
  return (
    <Page title="Timer">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
