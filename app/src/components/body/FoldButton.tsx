import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppButton, type AppButtonProps } from '../common/AppButton';
import { SPACE } from '../../constants/theme';

export function FoldButton({
  isOpen = false,
  ...button
}: AppButtonProps & { isOpen?: boolean }): ReactElement {
  return (
    <AppButton
      variant="outline"
      icon={isOpen ? 'chevron-up' : 'chevron-down'}
      aria-expanded={isOpen}
      {...button}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minHeight: SPACE.target } });
