import type { Win } from '@cube-timer/core/coach/beginner';
import { SIZES } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNarration } from '../../../components/viewer/narration';
import { useAnnounced } from '../../../ui/announce';
import { AppText } from '../../../ui/AppText';
import { Cube3D } from '../../../ui/cube/Cube3D';
import { Column } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { Confetti } from './Confetti';

interface OccasionProps extends Omit<Win, 'done'> {
  footer: ReactNode;
  children: ReactNode;
}

/** A whole screen for something that was won. */
export function Occasion({
  title,
  text,
  stickers,
  view,
  footer,
  children,
}: OccasionProps): ReactElement {
  useAnnounced(title);
  useNarration({ cue: title, words: () => `${title} ${text}` });
  return (
    <>
      <Page
        footer={
          <Column gap="sm" style={styles.measure}>
            {footer}
          </Column>
        }
      >
        <Column gap="lg" style={[styles.measure, styles.sheet]}>
          <Column gap="xs">
            <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} centred>
              {title}
            </AppText>
            <AppText centred>{text}</AppText>
          </Column>
          <Cube3D large stickers={stickers} view={view} />
          {children}
        </Column>
      </Page>
      <Confetti />
    </>
  );
}

const styles = StyleSheet.create({
  measure: { alignSelf: 'center', width: '100%', maxWidth: SIZES.sheet },
  sheet: { flexGrow: 1, justifyContent: 'center' },
});
