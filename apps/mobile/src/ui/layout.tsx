import { SIZES, SPACE } from '@cube-timer/shared/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions, type ViewProps } from 'react-native';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= SIZES.tabletFrom;
}

/** Widths at the usual text size. Larger text needs more in proportion. */
const WIDTH_FOR = { pictureBesideWords: 270, twoColumns: 660 };

export function useHasWidthFor(layout: keyof typeof WIDTH_FOR): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= WIDTH_FOR[layout] * fontScale;
}

export function useHasTwoColumns(): boolean {
  const tablet = useIsTablet();
  return useHasWidthFor('twoColumns') && tablet;
}

const SIDEWAYS_UNDER_HEIGHT = 520;

/** A phone on its side, which may be as wide as a tablet but has little height. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SIDEWAYS_UNDER_HEIGHT && width > height;
}

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Column({ gap = 'md', style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[gaps[gap], style]} />;
}

export function Inline({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: StackProps & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <View
      {...rest}
      style={[styles.inline, gaps[gap], wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

interface TwoPanesProps {
  first: ReactNode;
  second: ReactNode;
  /** One above the other at any width. */
  stacked?: boolean;
}

/** Side by side on a tablet, and one above the other on a phone or where large text needs the width. */
export function TwoPanes({ first, second, stacked }: TwoPanesProps): ReactElement {
  const wide = useHasTwoColumns() && !stacked;
  return (
    <Column gap={wide ? 'xxl' : 'md'} style={wide && styles.panes}>
      <Column style={wide && styles.pane}>{first}</Column>
      <Column style={wide && styles.pane}>{second}</Column>
    </Column>
  );
}

// A browser turns a created style into a class once, and an inline one into CSS at every render.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  panes: { flexDirection: 'row' },
  pane: { flex: 1 },
});
