import type { Viewpoint } from '@cube-timer/core/playback';
import { RADII, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StillCube, type Way } from '../../../components/coach/parts';
import { AppText } from '../../../ui/AppText';
import { Inline } from '../../../ui/layout';
import { themedStyles } from '../../../ui/palette';
import { Touchable } from '../../../ui/Touchable';

const PICTURE_SIZE = 88;

interface PictureChoice extends Way {
  stickers: string;
  view?: Viewpoint;
}

/** Cubes to compare one's own with, three to a row. */
export function PictureChoices({ choices }: { choices: readonly PictureChoice[] }): ReactElement {
  const styles = useStyles();
  return (
    <Inline wrap gap="xs" style={styles.grid}>
      {choices.map(({ label, stickers, view, onPress }) => (
        <Touchable key={stickers} onPress={onPress} style={styles.choice}>
          <StillCube stickers={stickers} view={view} size={PICTURE_SIZE} label={null} />
          <AppText variant="caption" centred maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { alignItems: 'stretch' },
  choice: {
    width: '32%',
    minWidth: PICTURE_SIZE,
    alignItems: 'center',
    padding: SPACE.xs,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
  },
}));
