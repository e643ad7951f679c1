import type { ReactElement } from 'react';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';

export function CoachScreen(): ReactElement {
  return (
    <Page title="Coach">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
