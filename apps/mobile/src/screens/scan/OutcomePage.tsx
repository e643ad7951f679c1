import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { Way } from '../../components/coach/parts';
import { ViewerPanes } from '../../components/viewer/ViewerPanes';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Cube3D } from '../../ui/cube/Cube3D';
import { Column } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { ProgressBar } from '../../ui/ProgressBar';
import { BarButton } from './BarButton';

export interface OutcomeProps {
  stickers: string;
  onEdit: () => void;
  /** The way to the other method. */
  methodPicker?: ReactNode;
}

interface OutcomePageProps extends OutcomeProps {
  title: string;
  detail: string;
  progress: ComponentProps<typeof ProgressBar>;
  onward: Way;
  children?: ReactNode;
}

export function OutcomePage({
  stickers,
  onEdit,
  methodPicker,
  title,
  detail,
  progress,
  onward,
  children,
}: OutcomePageProps): ReactElement {
  const standing = (
    <Column gap="xs">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText tone="muted">{detail}</AppText>
      <ProgressBar {...progress} />
    </Column>
  );
  return (
    <Page
      title="Your cube"
      actions={<BarButton label="Edit colours" onPress={onEdit} />}
      footer={<Button kind="primary" {...onward} />}
    >
      {methodPicker}
      <ViewerPanes intro={standing} stage={<Cube3D stickers={stickers} />}>
        {children}
      </ViewerPanes>
    </Page>
  );
}
