import type { ReactElement } from 'react';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';

export function DrillScreen(): ReactElement {
  return (
    <Page title="Drill">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
