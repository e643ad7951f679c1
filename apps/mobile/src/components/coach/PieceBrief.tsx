import type { PlayerPage } from '@cube-timer/core/coach/page.ts';
import { RADII, SPACE, STICKER_FILLS } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, LimitedText } from '../../ui/AppText';
import { Column, Inline } from '../../ui/layout';
import { themedStyles } from '../../ui/palette';
import { SubHeading } from './parts';

interface PieceBriefProps extends Pick<PlayerPage, 'title' | 'hold'> {
  news?: string;
  children?: ReactNode;
}

/** Which piece, and how to hold the cube, in the least room. */
export function PieceBrief({ title, hold, news, children }: PieceBriefProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs" aria-live="polite">
      <LimitedText>
        {news !== undefined && (
          <AppText variant="label" tone="muted">
            {news}
          </AppText>
        )}
        <SubHeading>{title}</SubHeading>
        <Inline>
          <View aria-hidden>
            <View
              style={[styles.swatch, styles.lid, { backgroundColor: STICKER_FILLS[hold.top] }]}
            />
            <View style={[styles.swatch, { backgroundColor: STICKER_FILLS[hold.front] }]} />
          </View>
          <AppText bold testID="coach-hold" style={styles.words}>
            {hold.words}
          </AppText>
        </Inline>
        {children}
      </LimitedText>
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
