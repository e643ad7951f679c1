import type { ReactElement } from 'react';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';

export function LibraryScreen(): ReactElement {
  return (
    <Page title="CFOP library">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
