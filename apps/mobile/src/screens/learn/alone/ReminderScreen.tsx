import { NAMED_SEQUENCES, beginnerSteps, pictureWin } from '@cube-timer/core/coach/beginner';
import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOwnColours } from '../../../flows/own-colours';
import type { ScreenProps } from '../../../types/routes';
import { AppText } from '../../../ui/AppText';
import { CubePicture } from '../../../ui/cube/CubePicture';
import { Inline, TwoPanes } from '../../../ui/layout';
import { Page } from '../../../ui/Page';
import { themedStyles } from '../../../ui/palette';
import { Touchable } from '../../../ui/Touchable';

/** The whole method, to be read without scrolling while both hands are on the cube. */
export function ReminderScreen({ navigation }: ScreenProps<'Reminder'>): ReactElement {
  const styles = useStyles();
  const steps = useOwnColours(beginnerSteps).map((step) => {
    const { stickers, view } = pictureWin(step);
    return (
      <Touchable
        key={step.number}
        accessibilityHint="Shows the pictures for this step"
        onPress={() => navigation.push('Stuck', { step: String(step.number) })}
        style={styles.step}
      >
        <CubePicture stickers={stickers} view={view} size={SIZES.touchTarget} label={null} />
        <View style={styles.words}>
          <AppText variant="label" bold>
            {step.number}. {step.title}
          </AppText>
          <AppText variant="caption">{step.reminder}</AppText>
        </View>
      </Touchable>
    );
  });
  const sequences = (
    <Touchable
      accessibilityHint="Practises them from memory"
      onPress={() => navigation.navigate('Sequences')}
      style={styles.sequences}
    >
      {Object.entries(NAMED_SEQUENCES).map(([name, moves]) => (
        <Inline key={name} spread wrap>
          <AppText variant="caption">{name}</AppText>
          <AppText variant="label" bold>
            {moves}
          </AppText>
        </Inline>
      ))}
    </Touchable>
  );
  return (
    <Page title="The seven steps">
      <TwoPanes first={<View style={styles.steps}>{steps}</View>} second={sequences} />
    </Page>
  );
}

const useStyles = themedStyles((palette) => ({
  steps: { gap: SPACE.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
  sequences: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.control,
    backgroundColor: palette.surface,
  },
}));
