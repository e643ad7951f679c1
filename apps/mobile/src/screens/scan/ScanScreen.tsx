import type { ReactElement } from 'react';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';

export function ScanScreen(): ReactElement {
  return (
    <Page title="Scan your cube">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
