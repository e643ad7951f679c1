import type { ReactElement } from 'react';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Page } from '../../ui/Page';

export function PreferencesScreen(): ReactElement {
  return (
    <Page title="Settings">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
