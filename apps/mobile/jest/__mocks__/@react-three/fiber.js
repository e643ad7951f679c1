import { View } from 'react-native';

/** Jest has no GL. Set `graphics.available` to false for a device that has none either. */
export const graphics = { available: true };

export function Canvas() {
  if (!graphics.available) throw new Error('Error creating WebGL context.');
  return <View testID="gl-view" />;
}
