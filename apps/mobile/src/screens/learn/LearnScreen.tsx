import type { ReactElement } from 'react';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';

export function LearnScreen(): ReactElement {
  return (
    <Page title="Learn">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
