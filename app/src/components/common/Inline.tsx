import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface InlineProps extends ViewProps {
  gap?: number;
  wrap?: boolean;
}

/** Sets its children side by side. */
export function Inline({
  gap = 8,
  wrap,
  style,
  ...rest
}: InlineProps): ReactElement {
  return (
    <View
      {...rest}
      style={[styles.row, wrap && styles.wrap, { columnGap: gap }, style]}
    />
  );
}

/** Takes the rest of an `Inline`'s width. */
export function Rest({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.rest, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: 8 },
  rest: { flex: 1 },
});
