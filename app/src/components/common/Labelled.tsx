import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSpoken } from '../../hooks/useSpoken';
import { AppText } from './AppText';

export interface LabelledProps {
  ref?: Ref<View>;
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A form field's label above it, and its error or hint below. */
export function Labelled({
  ref,
  label,
  hint,
  error,
  children,
}: LabelledProps): ReactElement {
  useSpoken(error);
  return (
    <View ref={ref} style={styles.field}>
      <AppText variant="label" color="neutral">
        {label}
      </AppText>
      {children}
      {error && (
        <AppText role="alert" variant="meta" color="danger">
          {error}
        </AppText>
      )}
      {hint && !error && (
        <AppText variant="meta" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
