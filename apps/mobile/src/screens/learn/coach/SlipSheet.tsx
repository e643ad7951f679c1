import type { Slip } from '@cube-timer/core/coach/beginner';
import type { Viewpoint } from '@cube-timer/core/playback';
import type { ReactElement } from 'react';
import { AppText } from '../../../ui/AppText';
import { BottomSheet } from '../../../ui/BottomSheet';
import { Button } from '../../../ui/Button';
import { PictureChoices } from '../steps/PictureChoices';

interface SlipSheetProps {
  slips: readonly Slip[];
  view: Viewpoint;
  onPick: (slip: Slip) => void;
  onScan: () => void;
  onClose: () => void;
}

export function SlipSheet({ slips, view, onPick, onScan, onClose }: SlipSheetProps): ReactElement {
  return (
    <BottomSheet title="Is yours one of these?" onClose={onClose}>
      <AppText variant="label" tone="muted">
        Don’t turn anything. Tap the picture that matches all three sides.
      </AppText>
      <PictureChoices
        choices={slips.map((slip) => ({
          label: slip.title,
          stickers: slip.cube,
          view,
          onPress: () => onPick(slip),
        }))}
      />
      <Button icon="camera-outline" label="None of these. Scan my cube" onPress={onScan} />
    </BottomSheet>
  );
}
