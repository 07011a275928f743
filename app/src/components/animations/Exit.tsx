import { useState, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

const RISE = 24;

interface ExitProps {
  isLeaving: boolean;
  duration: number;
  children: ReactNode;
}

/** Fades upwards. Reanimated's own `exiting` needs inline styles, which the web app's policy forbids. */
export function Exit({
  isLeaving,
  duration,
  children,
}: ExitProps): ReactElement | null {
  const [cameLeaving] = useState(isLeaving);
  const progress = useDerivedValue(() =>
    withTiming(isLeaving ? 1 : 0, { duration }),
  );
  const motion = useAnimatedStyle(() => ({
    opacity: 1 - progress.value,
    transform: [{ translateY: -RISE * progress.value }],
  }));
  if (cameLeaving && isLeaving) {
    return null;
  }
  return (
    <Animated.View aria-hidden={isLeaving} style={motion}>
      {children}
    </Animated.View>
  );
}
