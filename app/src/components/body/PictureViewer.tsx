import type { ReactElement } from 'react';
import { Modal, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { DiscButton } from '../common/DiscButton';
import { ZoomablePicture, type PictureProps } from './ZoomablePicture';

export function PictureViewer({
  onClose,
  ...picture
}: PictureProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACE.gap;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={picture.name}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal lies outside the app's own gesture root. */}
      <GestureHandlerRootView
        style={styles.viewer}
        onAccessibilityEscape={onClose}
      >
        <ZoomablePicture {...picture} />
        <DiscButton
          icon="close"
          label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.close, { top }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  viewer: { flex: 1, backgroundColor: palette.viewer },
  close: { position: 'absolute', right: SPACE.gap },
}));
