import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, CORNERS, SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { Entrance } from '../animations/Entrance';
import { AppText } from '../common/AppText';
import { DiscButton } from '../common/DiscButton';
import { Overlay } from './Overlay';
import type { ScreenModalProps } from './ScreenModal';

interface SheetProps extends ScreenModalProps {
  /** Keeps one height while its content changes, as a search's does. */
  tall?: boolean;
}

export function Sheet({
  tall,
  children,
  ...overlay
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const height = useWindowDimensions().height * (useLargeText() ? 1 : 0.7);
  return (
    <Overlay {...overlay}>
      <Entrance
        rise={240}
        style={[styles.sheet, { paddingBottom }, tall && { height }]}
      >
        <View style={styles.heading}>
          <AppText role="heading" variant="section">
            {overlay.title}
          </AppText>
          <DiscButton
            icon="close"
            label={t('common.close')}
            onPress={() => overlay.onClose()}
          />
        </View>
        {children}
      </Entrance>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    marginTop: 'auto',
    borderTopLeftRadius: CORNERS.sheet,
    borderTopRightRadius: CORNERS.sheet,
    backgroundColor: palette.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACE.gutter,
    paddingRight: 16,
    paddingBottom: 10,
  },
}));
