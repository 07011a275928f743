import { useEffect, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CORNERS } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';

const PULSE_MS = 800;

interface PlaceholderProps extends ViewProps {
  /** Nothing is on its way yet. A pulse that nobody sees would still be drawn on every frame. */
  isResting?: boolean;
}

/** Stands in for content that is loading: holds `Bone`s in the content's shape, and pulses. */
export function Placeholder({
  isResting,
  style,
  ...rest
}: PlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isStill = useReducedMotion() || isResting;
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    if (!isStill) {
      opacity.set(
        withRepeat(withTiming(0.55, { duration: PULSE_MS }), -1, true),
      );
    }
    return () => cancelAnimation(opacity);
  }, [isStill, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      {...rest}
      style={[style, pulse]}
    />
  );
}

const FULL_WIDTH = { width: '100%' } as const;

interface BoneProps {
  height?: number;
  radius?: number;
}

export function Bone({
  height = 14,
  radius = CORNERS.small,
}: BoneProps): ReactElement {
  const backgroundColor = usePalette().placeholder;
  return (
    <View
      style={{ ...FULL_WIDTH, height, borderRadius: radius, backgroundColor }}
    />
  );
}
