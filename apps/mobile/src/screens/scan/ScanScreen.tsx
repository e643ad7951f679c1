import {
  FIRST_STAGE,
  backLosesPhotos,
  holdsWork,
  reduceScan,
  stageBefore,
  stickersOf,
  wasPhotographed,
} from '@cube-timer/core/scan';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { useCameraGate } from '../../lib/camera/camera-access';
import { askBeforeClosing } from '../../lib/device/closing';
import { lastLayerColour } from '../../store/cube-colours';
import type { ScreenProps } from '../../types/routes';
import { ConfirmSheet } from '../../ui/BottomSheet';
import { CheckColours } from './CheckColours';
import { NoCamera } from './NoCamera';
import { ScanOutcome } from './ScanOutcome';
import { TakePhotos } from './TakePhotos';
import { RepairGuide, RescanOffer } from './Unsolvable';

/** What the outcome's own buttons do. Any other way off the screen is a way of going back. */
const ONWARD = ['POP_TO', 'NAVIGATE', 'REPLACE'];

const QUESTIONS = {
  leave: {
    title: 'Leave the scan?',
    detail: 'The colours so far will be lost.',
    confirmLabel: 'Leave',
  },
  back: {
    title: 'Go back to the earlier colours?',
    detail: 'The new photos will be lost.',
    confirmLabel: 'Go back',
  },
};

export function ScanScreen({ route, navigation }: ScreenProps<'Scan'>): ReactElement {
  const [stage, send] = useReducer(reduceScan, FIRST_STAGE);
  const [leaving, setLeaving] = useState<NavigationAction>();
  const { access, ask, fail } = useCameraGate();
  const goesBack = stageBefore(stage) !== undefined;
  usePreventRemove(goesBack || holdsWork(stage), ({ data: { action } }) => {
    if (stage.name === 'outcome' && ONWARD.includes(action.type)) navigation.dispatch(action);
    else if (goesBack && !backLosesPhotos(stage)) send({ type: 'back' });
    else setLeaving(action);
  });
  useEffect(() => askBeforeClosing(() => holdsWork(stage)), [stage]);
  const rescan = (): void => send({ type: 'rescan' });
  const byHand = (): void => send({ type: 'by-hand', lastLayer: lastLayerColour.get() });

  const page = (): ReactElement => {
    switch (stage.name) {
      case 'camera':
        if (access !== 'granted') return <NoCamera access={access} onAsk={ask} onByHand={byHand} />;
        return (
          <TakePhotos
            photos={stage.photos}
            view={stage.view}
            turning={stage.turning}
            onPhoto={(colours) => send({ type: 'photo', colours })}
            onPickView={(view) => send({ type: 'aim', view })}
            retake={stage.retake === true}
            onByHand={byHand}
            onCameraFailure={fail}
          />
        );
      case 'grid':
        return (
          <CheckColours
            draft={stage.draft}
            firstView={stage.view}
            onChange={(draft) => send({ type: 'edit', draft })}
            onRetake={(view) => send({ type: 'aim', view })}
            onRescan={rescan}
            onConfirm={(stickers) => send({ type: 'confirm', stickers })}
          />
        );
      case 'rescan-offer':
        return (
          <RescanOffer
            fault={stage.fault}
            onRescan={wasPhotographed(stage.draft) ? rescan : undefined}
            onCheck={() => send({ type: 'back' })}
            onRepair={() => send({ type: 'repair' })}
          />
        );
      case 'repair':
        return (
          <RepairGuide
            fault={stage.fault}
            stickers={stickersOf(stage.draft)}
            onRepaired={(stickers) => send({ type: 'confirm', stickers })}
          />
        );
      case 'outcome':
        return (
          <ScanOutcome
            asked={route.params?.method}
            stickers={stickersOf(stage.draft)}
            onEdit={() => send({ type: 'edit', draft: stage.draft })}
          />
        );
    }
  };
  return (
    <>
      {page()}
      {leaving && (
        <ConfirmSheet
          {...(goesBack ? QUESTIONS.back : QUESTIONS.leave)}
          onConfirm={() => {
            setLeaving(undefined);
            if (goesBack) send({ type: 'back' });
            else navigation.dispatch(leaving);
          }}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}
