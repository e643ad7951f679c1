import type { ReactElement } from 'react';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';

export function CaseDetailScreen(): ReactElement {
  return (
    <Page title="Case">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
