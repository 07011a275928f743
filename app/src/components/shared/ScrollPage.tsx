import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/theme';
import type { RefreshState } from '../../hooks/useRefresh';
import { PullToRefresh } from './Refresh';

interface ScrollPageProps {
  /** Drawn edge to edge, above the gutters. */
  hero?: ReactNode;
  refresh?: RefreshState;
  /** Sets the cards closer together. */
  dense?: boolean;
  children: ReactNode;
}

type Reveal = (view: View | null) => void;

const RevealContext = createContext<Reveal | undefined>(undefined);

/** Gives the function that scrolls the page around this component to one of its views. */
export function useReveal(): Reveal | undefined {
  return useContext(RevealContext);
}

export function ScrollPage({
  hero,
  refresh,
  dense,
  children,
}: ScrollPageProps): ReactElement {
  const paddingBottom = SPACE.bottom + useSafeAreaInsets().bottom;
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback<Reveal>(
    view =>
      content.current &&
      view?.measureLayout(content.current, (_left, top) =>
        scroller.current?.scrollTo({ y: top - SPACE.gutter, animated }),
      ),
    [animated],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        refresh && (
          <PullToRefresh
            refreshing={refresh.refreshing}
            onRefresh={refresh.onRefresh}
          />
        )
      }
    >
      <View ref={content}>
        {hero}
        <View style={[styles.column, dense && styles.dense, { paddingBottom }]}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, padding: SPACE.gutter, gap: 16 },
  dense: { paddingTop: SPACE.gap, gap: SPACE.gap },
});
