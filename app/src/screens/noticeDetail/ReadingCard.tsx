import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { BLOCK_GAP, FrameWidth } from '../../components/body/availableWidth';
import { Surface } from '../../components/common/Surface';
import { COLUMN } from '../../constants/theme';

/** Narrower than on other screens, so that more tables fit. */
export const READING_GUTTER = 12;
const PADDING = 16;
const BORDER = 1;

export function ReadingCard({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  // Worked out, not measured, so that the first frame already has its tables in place.
  const { left, right } = useSafeAreaInsets();
  const width =
    Math.min(useSafeAreaFrame().width - left - right, COLUMN.maxWidth) -
    2 * (READING_GUTTER + PADDING + BORDER);
  return (
    <Surface style={styles.card}>
      <FrameWidth value={width}>{children}</FrameWidth>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: PADDING, gap: BLOCK_GAP },
});
