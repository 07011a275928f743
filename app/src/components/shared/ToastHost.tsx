import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/theme';
import { ToastCard } from './ToastCard';
import {
  dismissToasts,
  postedToasts,
  watchToasts,
} from '../../services/toasts';

const MOST_SHOWN = 3;
const BELOW_HEADER = 64;

/** Draws the newest toasts clear of the header's buttons. Older ones wait their turn. */
export function ToastHost(): ReactElement {
  const toasts = useSyncExternalStore(watchToasts, postedToasts);
  const top = useSafeAreaInsets().top + BELOW_HEADER;
  useEffect(() => dismissToasts, []);
  return (
    <View style={[styles.host, { top }]}>
      {toasts.slice(0, MOST_SHOWN).map(toast => (
        <ToastCard key={toast.key} toast={toast} />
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
