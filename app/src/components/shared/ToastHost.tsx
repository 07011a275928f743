import {
  useCallback,
  useId,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/theme';
import { hostToasts, LEAVING_MS, toastsFor } from '../../services/toasts';
import { Exit } from '../animations/Exit';
import { ToastCard } from './ToastCard';

const MOST_SHOWN = 3;
const BELOW_HEADER = 64;

/** Draws the newest toasts clear of the header's buttons. Older ones wait their turn. */
export function ToastHost(): ReactElement {
  const id = useId();
  const toasts = useSyncExternalStore(
    useCallback(onChange => hostToasts(id, onChange), [id]),
    () => toastsFor(id),
  );
  const top = useSafeAreaInsets().top + BELOW_HEADER;
  return (
    <View style={[styles.host, { top }]}>
      {toasts?.slice(0, MOST_SHOWN).map(toast => (
        <Exit
          key={toast.key}
          isLeaving={Boolean(toast.isLeaving)}
          duration={LEAVING_MS}
        >
          <ToastCard toast={toast} />
        </Exit>
      ))}
    </View>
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
