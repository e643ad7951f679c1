import { RADII, SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Inline, useHasWidthFor } from './layout';
import { themedStyles } from './palette';
import { Touchable } from './Touchable';

export function RowGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.group}>
      <AppText
        role="heading"
        aria-level={2}
        variant="caption"
        tone="muted"
        bold
        style={styles.groupLabel}
      >
        {label}
      </AppText>
      {children}
    </Column>
  );
}

interface RowText {
  label: string;
  help?: string;
}

function RowWords({ label, help, below }: RowText & { below?: ReactNode }): ReactElement {
  return (
    <View style={useStyles().words}>
      <AppText variant="label">{label}</AppText>
      {help !== undefined && (
        <AppText variant="caption" tone="muted">
          {help}
        </AppText>
      )}
      {below}
    </View>
  );
}

interface LinkRowProps extends RowText {
  onPress: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Under its words. */
  below?: ReactNode;
  testID?: string;
}

/** A row that opens something. */
export function LinkRow({
  label,
  help,
  leading,
  trailing,
  below,
  onPress,
  testID,
}: LinkRowProps): ReactElement {
  const styles = useStyles();
  const beside = useHasWidthFor('pictureBesideWords');
  return (
    <Touchable onPress={onPress} testID={testID} style={[styles.row, styles.ruled]}>
      {leading}
      <RowWords
        label={label}
        help={help}
        below={
          <>
            {below}
            {!beside && trailing ? <Inline wrap>{trailing}</Inline> : null}
          </>
        }
      />
      {beside && trailing}
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

/** A setting that is on or off. The whole row is the control, so that a thumb can't miss it. */
export function SwitchRow({
  label,
  help,
  value,
  onChange,
}: RowText & { value: boolean; onChange: (value: boolean) => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={help}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowWords label={label} help={help} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { paddingTop: SPACE.sm },
  groupLabel: { textTransform: 'uppercase', letterSpacing: 0.5 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACE.sm,
  },
  ruled: { borderBottomWidth: 1, borderBottomColor: palette.border },
  words: { flex: 1, gap: 2 },
  track: {
    width: 48,
    padding: 3,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.pill,
  },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: palette.primary,
    borderColor: palette.primary,
  },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill, backgroundColor: palette.outline },
  thumbOn: { backgroundColor: palette.onPrimary },
}));
