import type { ReactElement } from 'react';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';

export function SolveDetailScreen(): ReactElement {
  return (
    <Page title="Solve">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
