// The library's own component polls for its font and then draws every icon again, which takes a
// slow phone 0.2 s. A browser does both by itself.
import fontUrl from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

document.fonts.add(new FontFace('ionicons', `url(${fontUrl})`, { display: 'block' }));

interface IconFontProps extends TextProps {
  name: keyof typeof glyphs;
  size: number;
  color: string;
}

export function IconFont({ name, size, color, ...rest }: IconFontProps): ReactElement {
  // The width holds the icon's place until the font has come.
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, width: size, color }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: 'ionicons', userSelect: 'none' } });
