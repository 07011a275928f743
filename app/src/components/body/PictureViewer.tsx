import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { DiscButton } from '../common/DiscButton';
import { ScreenModal } from '../modals/ScreenModal';
import { ZoomablePicture, type PictureProps } from './ZoomablePicture';

export function PictureViewer({
  onClose,
  ...picture
}: PictureProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  return (
    <ScreenModal visible title={picture.name} onClose={onClose}>
      <View style={styles.viewer}>
        <ZoomablePicture {...picture} />
        <DiscButton
          icon="close"
          label={t('common.close')}
          onPress={() => onClose()}
          style={[styles.close, { top, right }]}
        />
      </View>
    </ScreenModal>
  );
}

const useStyles = themedStyles(palette => ({
  viewer: { flex: 1, backgroundColor: palette.viewer },
  close: { position: 'absolute', margin: SPACE.gap / 2 },
}));
