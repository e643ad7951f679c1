import { startingStickers } from '@cube-timer/core/lessons';
import { SIZES } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openTab } from '../../../flows/app-navigation';
import type { ScreenProps } from '../../../types/routes';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { CubePicture } from '../../../ui/cube/CubePicture';
import { Column } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { Confetti } from './Confetti';

const TROPHY_SIZE = 200;

export function FirstSolveScreen({ navigation }: ScreenProps<'FirstSolve'>): ReactElement {
  return (
    <>
      <Page>
        <Column gap="xxl" style={styles.sheet}>
          <Column style={styles.centred}>
            <CubePicture stickers={startingStickers({})} size={TROPHY_SIZE} label="A solved cube" />
            <AppText role="heading" variant="hint" centred>
              You solved it!
            </AppText>
            <AppText centred>
              That was all seven steps. Now mix it up and solve it again, against the clock. Five or
              ten minutes is a fine first time.
            </AppText>
          </Column>
          <Column gap="sm">
            <Button
              kind="primary"
              icon="stopwatch-outline"
              label="Time a solve"
              onPress={() => openTab(navigation, 'Timer', { mode: 'beginner' })}
            />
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
  sheet: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.emptyState,
  },
  centred: { alignItems: 'center' },
});
