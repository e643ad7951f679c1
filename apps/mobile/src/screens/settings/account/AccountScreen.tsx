import type { ReactElement } from 'react';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';

export function AccountScreen(): ReactElement {
  return (
    <Page title="Account">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
