import type { ReactElement } from 'react';
import { openTab, useAppNavigation } from '../../../flows/app-navigation';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';

export function UnknownRung(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page title="Get faster">
      <EmptyNotice
        title="That is not on the ladder"
        action={{ label: 'Open Learn', onPress: () => openTab(navigation, 'Learn') }}
      />
    </Page>
  );
}
