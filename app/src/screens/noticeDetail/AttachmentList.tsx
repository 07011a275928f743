import type { Attachment } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Press } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { Glyph } from '../../components/common/Glyph';
import { Inline, Rest } from '../../components/common/Inline';
import { TitledCard } from '../../components/common/TitledCard';
import { CORNERS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { openLink } from '../../services/links';

export function AttachmentList({
  files,
}: {
  files: Attachment[];
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (files.length === 0) {
    return null;
  }
  return (
    <TitledCard icon="attach" title={t('notices.attachments')}>
      {files.map(({ name, url }) => (
        <Press
          key={url}
          role="link"

          onPress={() => openLink(url)}
        >
          <Inline gap={SPACE.gap} style={styles.file}>
            <View style={styles.tile}>
              <Glyph name="document-text" color="onAccent" />
            </View>
            <Rest>
              <AppText variant="row">{name}</AppText>
              <AppText variant="badge" color="neutral">
                {/\.(\w+)$/.exec(name)?.[1]?.toUpperCase() ?? t('notices.file')}
              </AppText>
            </Rest>
          </Inline>
        </Press>
      ))}
    </TitledCard>
  );
}

const useStyles = themedStyles(palette => ({
  file: {
    padding: SPACE.gap,
    borderRadius: CORNERS.small,
    backgroundColor: palette.field,
  },
  tile: {
    padding: 8,
    borderRadius: CORNERS.small,
    backgroundColor: palette.accent,
  },
}));
