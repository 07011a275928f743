import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { ScreenModal, type ScreenModalProps } from './ScreenModal';

/** Dims the screen, and keeps its content between the status bar and the keyboard. */
export function Overlay({
  children,
  ...modal
}: ScreenModalProps): ReactElement {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + SPACE.gutter;
  return (
    <ScreenModal {...modal}>
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={modal.onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <View style={[styles.stage, { marginTop }]}>{children}</View>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: { backgroundColor: palette.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
}));
