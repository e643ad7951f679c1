import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement } from 'react';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { themedStyles } from './palette';
import { Touchable, type TouchableProps } from './Touchable';

type Kind = 'primary' | 'outline' | 'quiet' | 'danger';

const TONES: Record<Kind, Tone> = {
  primary: 'onPrimary',
  outline: 'text',
  quiet: 'text',
  danger: 'danger',
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: Kind;
  icon?: IconName;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  /** Cuts a long label short, for one that the user wrote. */
  oneLine?: boolean;
}

export function Button({
  label,
  kind = 'outline',
  icon,
  grow,
  oneLine,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.base, styles[kind], grow && styles.grow, style]}
    >
      {icon && <Icon name={icon} size={18} tone={TONES[kind]} />}
      <AppText
        variant="label"
        tone={TONES[kind]}
        centred
        numberOfLines={oneLine ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({
  label,
  kind = 'quiet',
  icon,
  style,
  ...rest
}: ButtonProps & { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.base, styles[kind], styles.square, style]}
    >
      <Icon name={icon} size={22} tone={TONES[kind]} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  base: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  primary: { backgroundColor: palette.primary, borderColor: palette.primary },
  outline: { borderColor: palette.outline },
  quiet: { borderColor: 'transparent' },
  danger: { borderColor: palette.danger },
  grow: { flex: 1, alignSelf: 'stretch' },
  square: { paddingHorizontal: 0, paddingVertical: 0 },
  label: { flexShrink: 1 },
}));
