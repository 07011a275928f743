import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/theme';
import { PullToRefresh, type RefreshState } from './Refresh';

interface ScrollPageProps {
  /** Drawn edge to edge, above the gutters. */
  hero?: ReactNode;
  refresh?: RefreshState;
  children: ReactNode;
}

export function ScrollPage({
  hero,
  refresh,
  children,
}: ScrollPageProps): ReactElement {
  const paddingBottom = SPACE.bottom + useSafeAreaInsets().bottom;
  return (
    <ScrollView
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
      {hero}
      <View style={[styles.column, { paddingBottom }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, padding: SPACE.gutter, gap: 16 },
});
