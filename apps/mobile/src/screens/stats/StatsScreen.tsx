import type { ReactElement } from 'react';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';

export function StatsScreen(): ReactElement {
  return (
    <Page title="Stats">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
