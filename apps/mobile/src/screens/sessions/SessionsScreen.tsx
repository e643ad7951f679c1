import type { ReactElement } from 'react';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';

export function SessionsScreen(): ReactElement {
  return (
    <Page title="Sessions">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
