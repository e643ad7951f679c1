import { startingStickers } from '@cube-timer/core/lessons';
import { SIZES } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { openTab } from '../../../flows/app-navigation';
import type { ScreenProps } from '../../../types/routes';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { CubePicture } from '../../../ui/cube/CubePicture';
import { Column } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { Confetti } from './Confetti';

const TROPHY = { most: 200, windowShare: 0.3 };

export function FirstSolveScreen({ navigation }: ScreenProps<'FirstSolve'>): ReactElement {
  const trophySize = Math.min(TROPHY.most, useWindowDimensions().height * TROPHY.windowShare);
  return (
    <>
      <Page
        footer={
          <Button
            kind="primary"
            icon="stopwatch-outline"
            label="Time a solve"
            onPress={() => openTab(navigation, 'Timer', { mode: 'beginner' })}
            style={styles.measure}
          />
        }
      >
        <Column gap="xxl" style={[styles.measure, styles.sheet]}>
          <Column style={styles.centred}>
            <CubePicture stickers={startingStickers({})} size={trophySize} label="A solved cube" />
            <AppText role="heading" variant="hint" maxFontSizeMultiplier={1.3} centred>
              You solved it!
            </AppText>
            <AppText centred>
              That was all seven steps. Now try it against the clock. The timer shows moves that mix
              up your cube, or you can mix it your own way. Ten minutes is a fine first time.
            </AppText>
          </Column>
          <Column gap="sm">
            <Button label="Practise with the coach" onPress={() => navigation.replace('Coach')} />
            <Button
              kind="quiet"
              label="Back to Learn"
              onPress={() => openTab(navigation, 'Learn')}
            />
          </Column>
        </Column>
      </Page>
      <Confetti />
    </>
  );
}

const styles = StyleSheet.create({
  measure: { alignSelf: 'center', width: '100%', maxWidth: SIZES.emptyState },
  sheet: { flexGrow: 1, justifyContent: 'center' },
  centred: { alignItems: 'center' },
});
