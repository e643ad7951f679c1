import { RADII, SPACE } from '@cube-timer/shared/tokens';
import { useState, type ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { causeOf } from '../../lib/device/errors';
import { SHARE_WORDS, sharePicture, shareText } from '../../lib/files/sharing';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/layout';
import { Painting } from '../../ui/painting/Painting';
import { pngOf } from '../../ui/painting/png';
import { themedStyles, usePalette } from '../../ui/palette';
import { contentOf, type ShareSubject } from './share-content';
import { sharePictureOf } from './share-picture';

const PICTURE_MAX_WIDTH = 360;
const PICTURE_SCALE = 3;

interface ShareSheetProps {
  subject: ShareSubject;
  onClose: () => void;
}

export function ShareSheet({ subject, onClose }: ShareSheetProps): ReactElement {
  const styles = useStyles();
  const [outcome, setOutcome] = useState<{ tone: 'success' | 'danger'; text: string }>();
  const content = contentOf(subject);
  const width = Math.min(
    PICTURE_MAX_WIDTH,
    Math.floor(useWindowDimensions().width) - 2 * SPACE.lg - 4,
  );
  const picture = sharePictureOf(content, width, usePalette());

  const share = async (form: keyof typeof SHARE_WORDS): Promise<void> => {
    try {
      if (form === 'text') await shareText(content.text);
      else await sharePicture('voice-cube-timer.png', await pngOf(picture, PICTURE_SCALE));
      const { done } = SHARE_WORDS[form];
      setOutcome(done === undefined ? undefined : { tone: 'success', text: done });
    } catch (error) {
      setOutcome({ tone: 'danger', text: `Not shared. ${causeOf(error)}` });
    }
  };

  return (
    <BottomSheet title="Share" onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={`${content.heading}: ${content.time}. ${content.detail}`}
        style={styles.preview}
      >
        <Painting {...picture} />
      </View>
      {outcome && <Banner {...outcome} />}
      <Inline>
        <Button
          grow
          kind="primary"
          icon="image-outline"
          label={SHARE_WORDS.picture.label}
          onPress={() => void share('picture')}
        />
        <Button
          grow
          icon="document-text-outline"
          label={SHARE_WORDS.text.label}
          onPress={() => void share('text')}
        />
      </Inline>
    </BottomSheet>
  );
}

const useStyles = themedStyles((palette) => ({
  preview: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
  },
}));
