import type { ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { guardSpot, isGuarded } from '../lib/device/press-guard';
import { FEEDBACK } from './palette';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** It is meant to be pressed quickly, over and over, like a key. Elsewhere a double tap is one press. */
  repeatable?: boolean;
}

/** The base of every control: a button that shows when it is pressed or disabled. */
export function Touchable({
  style,
  disabled,
  role = 'button',
  repeatable,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const pressOnce = (event: GestureResponderEvent): void => {
    if (isGuarded(event)) return;
    if (!repeatable) guardSpot(event);
    onPress?.(event);
  };
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      onPress={onPress && pressOnce}
      style={({ pressed }) => [style, pressed && FEEDBACK.pressed, disabled && FEEDBACK.disabled]}
    />
  );
}
