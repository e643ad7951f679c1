import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { themedStyles } from '../../ui/palette';
import { Touchable } from '../../ui/Touchable';
import type { HandsFree } from './hands-free';

/** Its name is under its icon, so that it fits beside Play on the smallest phone. */
export function HandsFreeSwitch({ handsFree }: { handsFree: HandsFree }): ReactElement {
  const styles = useStyles();
  const { on, toggle } = handsFree;
  const tone = on ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="switch"
      aria-label="Hands-free"
      aria-checked={on}
      onPress={toggle}
      style={[styles.box, on && styles.on]}
    >
      <Icon name={on ? 'mic' : 'mic-outline'} size={18} tone={tone} />
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
        Hands-free
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.control,
  },
  on: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
