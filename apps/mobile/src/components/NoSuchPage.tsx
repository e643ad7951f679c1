import type { ReactElement } from 'react';
import { openTab, useAppNavigation } from '../flows/app-navigation';
import { EmptyNotice } from '../ui/EmptyNotice';
import { Page } from '../ui/Page';

interface NoSuchPageProps {
  /** What the address should have named. */
  thing: 'Step' | 'Rung' | 'Lesson' | 'Practice';
  /** The tab that lists them. */
  tab?: 'Learn' | 'Train';
}

/** For an address that names nothing. */
export function NoSuchPage({ thing, tab = 'Learn' }: NoSuchPageProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Page title={thing}>
      <EmptyNotice
        title={`There is no such ${thing.toLowerCase()}`}
        action={{ label: `Open ${tab}`, onPress: () => openTab(navigation, tab) }}
      />
    </Page>
  );
}
