import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const SpringPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_IN = { damping: 15, stiffness: 300, mass: 0.5 };
const PRESS_OUT = { damping: 12, stiffness: 250, mass: 0.5 };

export interface PressProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Whatever can be tapped: it sinks under the finger, or only dims with reduced motion. */
export function Press({
  style,
  disabled,
  role = 'button',
  ...rest
}: PressProps): ReactElement {
  const depth = useSharedValue(0);
  const shrink = useReducedMotion() ? 0 : 0.04;
  const feedback = useAnimatedStyle(() => ({
    opacity: disabled ? 0.45 : 1 - 0.15 * depth.value,
    transform: [{ scale: 1 - shrink * depth.value }],
  }));

  return (
    <SpringPressable
      {...rest}
      role={role}
      disabled={disabled}
      onPressIn={() => depth.set(withSpring(1, PRESS_IN))}
      onPressOut={() => depth.set(withSpring(0, PRESS_OUT))}
      style={[style, feedback]}
    />
  );
}
