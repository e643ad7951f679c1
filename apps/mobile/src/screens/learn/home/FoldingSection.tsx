import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { themedStyles } from '../../../ui/palette';
import { Touchable } from '../../../ui/Touchable';

interface FoldingSectionProps {
  title: string;
  done?: number;
  total: number;
  /** Open until the user folds it. */
  current: boolean;
  children: ReactNode;
}

export function FoldingSection({
  title,
  done,
  total,
  current,
  children,
}: FoldingSectionProps): ReactElement {
  const styles = useStyles();
  const [chosen, setChosen] = useState<boolean>();
  const open = chosen ?? current;
  return (
    <View>
      <Touchable aria-expanded={open} onPress={() => setChosen(!open)} style={styles.bar}>
        <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={18} tone="muted" />
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="label" tone={done === total ? 'success' : 'muted'} tabular>
          {done === undefined ? total : done === total ? 'Done' : `${done} of ${total}`}
        </AppText>
      </Touchable>
      {open && children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  title: { flex: 1 },
}));
