import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { themedStyles } from './palette';
import { Touchable } from './Touchable';

export interface Choice<T> {
  value: T;
  label: string;
  /** Greyed out but still choosable, so that choosing it can explain why. */
  greyed?: boolean;
}

interface SelectorProps<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

/** Options side by side, the chosen one inverted. They wrap when large text leaves no room. */
export function Selector<T>({ label, choices, value, onChange }: SelectorProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[
              styles.option,
              chosen && styles.chosen,
              choice.greyed && chosen && styles.chosenGreyed,
            ]}
          >
            <AppText
              variant="label"
              tone={chosen ? 'onPrimary' : choice.greyed ? 'muted' : 'text'}
              centred
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  option: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    // A rule between rows that have wrapped. The first row's is clipped away.
    minHeight: SIZES.touchTarget + 1,
    marginTop: -1,
    borderTopWidth: 1,
    borderColor: palette.outline,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
  chosen: { backgroundColor: palette.primary },
  chosenGreyed: { backgroundColor: palette.muted },
}));
