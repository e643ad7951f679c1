import type { PlayerPage } from '@cube-timer/core/coach/page.ts';
import { RADII, SPACE, STICKER_FILLS } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { Column, Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { SubHeading } from './parts';

/** Which piece, how to hold the cube, why, and what to do, in the least room. */
export function PieceBrief({ page, news }: { page: PlayerPage; news?: string }): ReactElement {
  const styles = useStyles();
  const { kind, title, hold, why, recipe } = page;
  return (
    <Column gap="xs" aria-live="polite">
      {news !== undefined && (
        <AppText variant="label" tone="muted">
          {news}
        </AppText>
      )}
      <SubHeading>{title}</SubHeading>
      <Inline>
        <View aria-hidden>
          <View style={[styles.swatch, styles.lid, { backgroundColor: STICKER_FILLS[hold.top] }]} />
          <View style={[styles.swatch, { backgroundColor: STICKER_FILLS[hold.front] }]} />
        </View>
        <AppText bold testID="coach-hold" style={styles.words}>
          {hold.words}
        </AppText>
      </Inline>
      {kind === 'warning' ? <Banner tone="warning" text={why} /> : <AppText>{why}</AppText>}
      {kind === 'piece' && recipe !== '' && <AppText bold>{recipe}</AppText>}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  swatch: {
    width: SPACE.xl,
    height: SPACE.lg,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.xs / 2,
  },
  lid: { height: SPACE.sm, borderBottomWidth: 0 },
  words: { flex: 1 },
}));
