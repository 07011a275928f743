import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAfterFirstFrame } from '../../hooks/useAfterFirstFrame';

function watchAppState(onChange: () => void): () => void {
  const changes = AppState.addEventListener('change', onChange);
  return () => changes.remove();
}

/** Whether a parent can be looking at the screen: it is painted, uncovered, and the app is in front. */
export function useIsWatched(): boolean {
  const isPainted = useAfterFirstFrame();
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  return isPainted && isFocused && isInFront;
}
