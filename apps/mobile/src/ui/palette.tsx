import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@cube-timer/shared/tokens';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const PaletteContext = createContext(LIGHT_PALETTE);

export function PaletteProvider({
  dark,
  children,
}: {
  dark: boolean;
  children: ReactNode;
}): ReactElement {
  return <PaletteContext value={dark ? DARK_PALETTE : LIGHT_PALETTE}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook for a file's styles, which are built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const built = new Map<Palette, T>();
  return function useThemedStyles() {
    const palette = usePalette();
    const styles = built.get(palette) ?? StyleSheet.create(build(palette));
    built.set(palette, styles);
    return styles;
  };
}

/** How a control looks while it is pressed, or can't be. */
export const FEEDBACK = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
