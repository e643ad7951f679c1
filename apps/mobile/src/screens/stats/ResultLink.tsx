import type { Solve } from '@cube-timer/shared/records';
import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppNavigation } from '../../flows/app-navigation';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

interface ResultLinkProps {
  label: string;
  /** The solves behind the figure, found when it is pressed. Leave it out while there is no figure. */
  solves?: () => readonly Solve[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A single or an average that opens the solves behind it. */
export function ResultLink({ label, solves, style, children }: ResultLinkProps): ReactElement {
  const navigation = useAppNavigation();
  if (!solves) {
    return (
      <View accessible role="group" aria-label={label} style={[styles.link, style]}>
        {children}
      </View>
    );
  }
  const open = (): void => {
    const behind = solves();
    const solveId = behind[behind.length - 1].id;
    if (behind.length === 1) navigation.navigate('SolveDetail', { solveId });
    else navigation.navigate('Average', { size: String(behind.length), solveId });
  };
  return (
    <Touchable aria-label={label} onPress={open} style={[styles.link, style]}>
      {children}
      <Icon name="chevron-forward" size={14} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: SIZES.touchTarget },
});
