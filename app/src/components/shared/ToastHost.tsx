import { partition } from 'es-toolkit';
import {
  useCallback,
  useId,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/theme';
import {
  hostToasts,
  isLasting,
  lastingHeight,
  LEAVING_MS,
  noteLastingHeight,
  toastsFor,
  watchLastingHeight,
  type PostedToast,
} from '../../services/toasts';
import { Exit } from '../animations/Exit';
import { ToastCard } from './ToastCard';

const MOST_SHOWN = 3;
const BELOW_HEADER = 64;
const GAP = 8;

const cardOf = (toast: PostedToast): ReactElement => (
  <Exit
    key={toast.key}
    isLeaving={Boolean(toast.isLeaving)}
    duration={LEAVING_MS}
  >
    <View style={styles.slot}>
      <ToastCard toast={toast} />
    </View>
  </Exit>
);

/** Draws the newest toasts clear of the header's buttons. Older ones wait their turn. */
export function ToastHost(): ReactElement {
  const id = useId();
  const toasts = useSyncExternalStore(
    useCallback(onChange => hostToasts(id, onChange), [id]),
    () => toastsFor(id),
  );
  const top = useSafeAreaInsets().top + BELOW_HEADER;
  const [lasting, passing] = partition(
    toasts?.slice(0, MOST_SHOWN) ?? [],
    isLasting,
  );
  return (
    <View style={[styles.host, { top }]}>
      <View
        style={styles.group}
        onLayout={({ nativeEvent }) =>
          toasts && noteLastingHeight(nativeEvent.layout.height)
        }
      >
        {lasting.map(cardOf)}
      </View>
      {passing.map(cardOf)}
    </View>
  );
}

/** Keeps a screen's content clear of the toasts that stay until they are closed. */
export function ToastRoom(): ReactElement | null {
  const height = useSyncExternalStore(watchLastingHeight, lastingHeight);
  return height > 0 ? <View style={{ height: height + GAP }} /> : null;
}

const styles = StyleSheet.create({
  host: {
    ...COLUMN,
    position: 'absolute',
    paddingHorizontal: SPACE.gutter,
    pointerEvents: 'box-none',
  },
  group: { pointerEvents: 'box-none' },
  slot: { marginBottom: GAP },
});
