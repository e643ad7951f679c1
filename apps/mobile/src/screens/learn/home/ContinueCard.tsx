import { RADII, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../../flows/app-navigation';
import type { NowItem } from '../../../flows/path';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { CubePicture } from '../../../ui/cube/CubePicture';
import { Inline } from '../../../ui/layout';
import { themedStyles } from '../../../ui/palette';

const PICTURE_SIZE = 88;

export function ContinueCard({ action }: { action: NowItem }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { place, title, detail, stickers, view, open } = action;
  return (
    <Card testID="next-up" style={styles.card}>
      <Inline gap="md">
        <View style={styles.picture}>
          <CubePicture stickers={stickers} view={view} size={PICTURE_SIZE} label={null} />
        </View>
        <View style={styles.words}>
          <AppText variant="caption" tone="muted" bold>
            {place}
          </AppText>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="label" tone="muted">
            {detail}
          </AppText>
        </View>
      </Inline>
      <Button
        kind="primary"
        label="Continue"
        aria-label={`Continue: ${title}`}
        onPress={() => open(navigation)}
      />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.md },
  picture: { padding: SPACE.xs, borderRadius: RADII.control, backgroundColor: palette.surface },
  words: { flex: 1, gap: 2 },
}));
