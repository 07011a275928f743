import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastHost } from '../shared/ToastHost';

export interface ScreenModalProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal covers the whole app, so it carries the toasts, and closes when another screen opens under it. */
export function ScreenModal({
  visible,
  title,
  onClose,
  children,
}: ScreenModalProps): ReactElement | null {
  const isFocused = useIsFocused();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  useEffect(() => {
    if (visible && !isFocused) {
      onClose();
    }
  }, [isFocused, onClose, visible]);

  // Most are never opened. One that was stays mounted, so that it can fade out.
  const [wasOpened, setOpened] = useState(false);
  if (visible && !wasOpened) {
    setOpened(true);
  }

  if (!isFocused || !wasOpened) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={animationType}
      visible={visible}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* On Android a modal lies outside the app's own gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        {children}
        {visible && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}
