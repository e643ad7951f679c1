import type { ReactElement } from 'react';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';

export function CrossPracticeScreen(): ReactElement {
  return (
    <Page title="Cross practice">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
