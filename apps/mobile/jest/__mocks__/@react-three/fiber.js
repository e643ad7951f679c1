import { Pressable } from 'react-native';

/** Jest has no GL. Set `graphics.available` to false for a device that has none either. */
export const graphics = { available: true, claimTouch: jest.fn() };

/** Like the real one on a phone, it claims any touch that reaches it. */
export function Canvas() {
  if (!graphics.available) throw new Error('Error creating WebGL context.');
  return <Pressable accessible={false} testID="gl-view" onPress={graphics.claimTouch} />;
}
