import { useEffect, useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

const FIRST_SCREENFUL = 6;
const STAGGER_MS = 50;
const SETTLE = {
  damping: 26,
  stiffness: 240,
  mass: 1,
  overshootClamping: true,
};

interface EntranceProps extends ViewProps {
  /** Its place in a list. Items past the first screenful appear at once. */
  index?: number;
  /** How far below its place it starts; negative for above. */
  rise?: number;
}

export function Entrance({
  index = 0,
  rise = 16,
  style,
  ...rest
}: EntranceProps): ReactElement {
  const isStill = useReducedMotion() || index >= FIRST_SCREENFUL;
  const [delay] = useState(index * STAGGER_MS);
  const progress = useSharedValue(isStill ? 1 : 0);
  const motion = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ translateY: rise * (1 - progress.value) }],
  }));

  useEffect(() => {
    progress.set(isStill ? 1 : withDelay(delay, withSpring(1, SETTLE)));
  }, [delay, isStill, progress]);

  return <Animated.View {...rest} style={[style, motion]} />;
}
