import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';

export interface OverlayProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Dims the screen, and keeps its content between the status bar and the keyboard. */
export function Overlay({
  visible,
  title,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + SPACE.gutter;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.stage, { marginTop }]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: { backgroundColor: palette.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
}));
