import type { ReactElement } from 'react';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';

export function KeywordTestScreen(): ReactElement {
  return (
    <Page title="Keyword test">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
