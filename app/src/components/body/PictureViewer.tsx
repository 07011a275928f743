import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { DiscButton } from '../common/DiscButton';
import { ScreenModal } from '../modals/ScreenModal';
import type { Size } from '../../utils/pictureStrips';
import { ZoomablePicture, type NamedPicture } from './ZoomablePicture';

/** The picture moves between the system's bars and under the close button, so that all of it can be seen. */
export function PictureViewer({
  onClose,
  ...picture
}: NamedPicture & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [stage, setStage] = useState<Size>();
  return (
    <ScreenModal visible title={picture.name} onClose={onClose}>
      <View style={styles.dark}>
        <View style={[styles.safe, insets]}>
          <DiscButton
            icon="close"
            label={t('common.close')}
            onPress={() => onClose()}
            style={styles.close}
          />
          <View
            style={styles.dark}
            onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
          >
            {stage && (
              <ZoomablePicture key={stage.width} {...picture} stage={stage} />
            )}
          </View>
        </View>
      </View>
    </ScreenModal>
  );
}

const useStyles = themedStyles(palette => ({
  dark: { flex: 1, backgroundColor: palette.viewer },
  safe: { position: 'absolute' },
  close: { alignSelf: 'flex-end', marginVertical: 4, marginRight: 10 },
}));
