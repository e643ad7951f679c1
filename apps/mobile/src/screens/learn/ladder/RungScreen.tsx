import type { ReactElement } from 'react';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';

export function RungScreen(): ReactElement {
  return (
    <Page title="Get faster">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
