import type { ReactElement } from 'react';
import { openTab, useAppNavigation } from '../../../flows/app-navigation';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';

export function NoSuchStep(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page title="First solve">
      <EmptyNotice
        title="There is no such page"
        detail="The seven steps are listed in Learn."
        action={{ label: 'Go to Learn', onPress: () => openTab(navigation, 'Learn') }}
      />
    </Page>
  );
}
