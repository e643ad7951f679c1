import { planRepair, type PhysicalFault } from '@cube-timer/core/scan';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ViewerPanes } from '../../components/viewer/ViewerPanes';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CubePicture } from '../../ui/cube/CubePicture';
import { useWindowShape } from '../../ui/cube/stage-room';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Icon } from '../../ui/Icon';
import { Column, Inline } from '../../ui/layout';
import { NumberedList } from '../../ui/NumberedList';
import { Page } from '../../ui/Page';
import { ButtonStack } from './ButtonStack';

const PICTURE_SIZE = { upright: 132, tablet: 132, sideways: 112 };

const WORDS: Record<PhysicalFault, { looks: string; cause: string; fix: string }> = {
  'twisted-corner': {
    looks: 'A corner looks twisted',
    cause: 'A corner has been twisted where it sits. That can happen in a fast or rough turn.',
    fix: 'Twist a corner back',
  },
  'flipped-edge': {
    looks: 'An edge looks flipped',
    cause: 'An edge has come out and gone back in the wrong way round.',
    fix: 'Flip an edge back',
  },
  'swapped-pair': {
    looks: 'Two pieces look swapped',
    cause: 'Two pieces have come out and gone back in each other’s places.',
    fix: 'Swap two edges',
  },
};

interface RescanOfferProps {
  fault: PhysicalFault;
  /** Left out for a cube that was entered by hand. */
  onRescan?: () => void;
  onCheck: () => void;
  onRepair: () => void;
}

/** A misread looks just like a broken cube, so the reading is doubted before the cube is. */
export function RescanOffer({
  fault,
  onRescan,
  onCheck,
  onRepair,
}: RescanOfferProps): ReactElement {
  return (
    <Page
      title="This cube can’t be solved"
      footer={
        <ButtonStack
          choices={[
            onRescan !== undefined && { kind: 'primary', label: 'Scan again', onPress: onRescan },
            {
              kind: onRescan ? 'outline' : 'primary',
              label: 'Check the colours',
              onPress: onCheck,
            },
            { label: 'The colours are right', onPress: onRepair },
          ]}
        />
      }
    >
      <EmptyNotice
        title={WORDS[fault].looks}
        detail={`No turns can solve a cube with these colours. Two wrong squares can cause that, so ${onRescan ? 'scan it once more' : 'check them'} first. If they are right, your cube needs a small fix.`}
      />
    </Page>
  );
}

interface RepairGuideProps {
  fault: PhysicalFault;
  stickers: string;
  onRepaired: (stickers: string) => void;
}

export function RepairGuide({ fault, stickers, onRepaired }: RepairGuideProps): ReactElement {
  const repair = useMemo(() => planRepair(stickers, fault), [stickers, fault]);
  const size = PICTURE_SIZE[useWindowShape()];
  const picture = (label: string, cube: string): ReactElement => (
    <Column gap="xs">
      <CubePicture stickers={cube} size={size} />
      <AppText variant="caption" tone="muted" centred>
        {label}
      </AppText>
    </Column>
  );
  return (
    <Page
      title={WORDS[fault].fix}
      footer={
        <Button
          kind="primary"
          label="I have fixed it"
          onPress={() => onRepaired(repair.stickers)}
        />
      }
    >
      <ViewerPanes
        intro={<AppText>{WORDS[fault].cause} Your solving did not go wrong.</AppText>}
        stage={
          <Card>
            <Inline gap="xs" style={styles.pictures}>
              {picture('Now', repair.pictures.before)}
              <Icon name="arrow-forward" tone="muted" />
              {picture('Fixed', repair.pictures.after)}
            </Inline>
          </Card>
        }
      >
        <NumberedList items={repair.steps} />
      </ViewerPanes>
    </Page>
  );
}

const styles = StyleSheet.create({
  pictures: { justifyContent: 'space-evenly' },
});
