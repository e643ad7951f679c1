import type { ReactElement } from 'react';
import { EmptyNotice } from '../../../ui/EmptyNotice';
import { Page } from '../../../ui/Page';

export function LessonScreen(): ReactElement {
  return (
    <Page title="Lesson">
      <EmptyNotice title="Not built yet" />
    </Page>
  );
}
