import { startingStickers } from '@cube-timer/core/lessons';
import type { BeginnerStep } from '@cube-timer/core/coach/beginner';
import { RADII, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { Column, Inline, useHasTwoColumns, useHasWidthFor } from '../../../ui/layout';
import { themedStyles } from '../../../ui/palette';
import { Touchable } from '../../../ui/Touchable';
import { StillCube, SubHeading } from '../../../components/coach/parts';

const PICTURE_SIZE = { phone: 96, tablet: 128 };

interface CasePickerProps {
  step: BeginnerStep;
  onPick: (caseId: string) => void;
}

export function CasePicker({ step, onPick }: CasePickerProps): ReactElement {
  const styles = useStyles();
  const wide = useHasTwoColumns();
  const beside = useHasWidthFor('pictureBesideWords');
  return (
    <Column gap="xl">
      <AppText tone="muted">
        Tap the one that looks like yours. The wider side in a picture is the front. Your side
        colours may be different.
      </AppText>
      {step.sections.map(({ title, cases }) => (
        <Column key={title} gap="sm">
          <SubHeading>{title}</SubHeading>
          <Inline wrap spread style={styles.grid}>
            {cases.map(({ id, title, look, cube }) => (
              <Touchable
                key={id}
                onPress={() => onPick(id)}
                style={[styles.option, wide && styles.half, !beside && styles.stacked]}
              >
                <StillCube
                  stickers={startingStickers(cube)}
                  view={cube.view}
                  size={wide ? PICTURE_SIZE.tablet : PICTURE_SIZE.phone}
                  label={null}
                />
                <Column gap="xs" style={beside ? styles.words : styles.below}>
                  <AppText bold>{title}</AppText>
                  <AppText variant="label" tone="muted">
                    {look}
                  </AppText>
                </Column>
                {beside && <Icon name="play-circle-outline" size={24} tone="muted" />}
              </Touchable>
            ))}
          </Inline>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { alignItems: 'stretch' },
  option: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.card,
    backgroundColor: palette.card,
  },
  half: { width: '49.4%' },
  stacked: { flexDirection: 'column' },
  below: { alignSelf: 'stretch' },
  words: { flex: 1 },
}));
