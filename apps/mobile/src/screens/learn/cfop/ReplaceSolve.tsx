import type { CfopPlace } from '@cube-timer/core/coach/cfop';
import { STAGE_NAMES } from '@cube-timer/core/results';
import type { ReactElement } from 'react';
import { LastCubeRow } from '../../../components/coach/LastCubeRow';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Page } from '../../../ui/Page';

interface ReplaceSolveProps {
  place: CfopPlace;
  onResume: () => void;
  onReplace: () => void;
}

export function ReplaceSolve({ place, onResume, onReplace }: ReplaceSolveProps): ReactElement {
  return (
    <Page
      title="CFOP coach"
      footer={<Button kind="primary" label="Open the new solve" onPress={onReplace} />}
    >
      <AppText role="heading" aria-level={2} variant="heading">
        Replace your unfinished solve?
      </AppText>
      <AppText>The coach keeps your place in one solve at a time.</AppText>
      <LastCubeRow stickers={place.now} reached={STAGE_NAMES[place.stage]} onPress={onResume} />
    </Page>
  );
}
