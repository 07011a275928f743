import type { Attachment } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Press } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { Glyph } from '../../components/common/Glyph';
import { CORNERS, SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { openLink } from '../../services/links';

/** A file's name, which opens the school's own file in the system viewer. */
export function FileLink({ name, url }: Attachment): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <Press
      role="link"
      accessibilityHint={t('detail.letter.opensOutside')}
      onPress={() => openLink(url)}
      style={styles.file}
    >
      {!largeText && (
        <View style={styles.tile}>
          <Glyph name="document-text" size={18} color="onAccent" />
        </View>
      )}
      <AppText variant="label" style={styles.name}>
        {name}
      </AppText>
      <Glyph name="open-outline" size={18} />
    </Press>
  );
}

const useStyles = themedStyles(palette => ({
  file: {
    minHeight: SPACE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    borderRadius: CORNERS.small,
    backgroundColor: palette.field,
  },
  tile: {
    padding: 7,
    borderRadius: CORNERS.small,
    backgroundColor: palette.accent,
  },
  name: { flex: 1 },
}));
