import type { ReactElement } from 'react';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';

export function TrainScreen(): ReactElement {
  return (
    <Page title="Train">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
