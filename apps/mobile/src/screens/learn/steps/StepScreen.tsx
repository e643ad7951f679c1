import type { ReactElement } from 'react';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';

export function StepScreen(): ReactElement {
  return (
    <Page title="Step">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
