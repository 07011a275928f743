import {
  useCallback,
  useId,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  FadeOutUp,
  LayoutAnimationConfig,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/theme';
import { hostToasts, toastsFor } from '../../services/toasts';
import { ToastCard } from './ToastCard';

const MOST_SHOWN = 3;
const BELOW_HEADER = 64;
const LEAVING = FadeOutUp.duration(300);

/** Draws the newest toasts clear of the header's buttons. Older ones wait their turn. */
export function ToastHost(): ReactElement {
  const id = useId();
  const toasts = useSyncExternalStore(
    useCallback(onChange => hostToasts(id, onChange), [id]),
    () => toastsFor(id),
  );
  const top = useSafeAreaInsets().top + BELOW_HEADER;
  return (
    <LayoutAnimationConfig skipExiting>
      <View collapsable={false} style={[styles.host, { top }]}>
        {toasts?.slice(0, MOST_SHOWN).map(toast => (
          <Animated.View key={toast.key} exiting={LEAVING}>
            <ToastCard toast={toast} />
          </Animated.View>
        ))}
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  host: {
    ...COLUMN,
    position: 'absolute',
    paddingHorizontal: SPACE.gutter,
    gap: 8,
    pointerEvents: 'box-none',
  },
});
