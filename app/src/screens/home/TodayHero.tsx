import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NotebookPicture } from '../../assets/NotebookPicture';
import { Press } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { Glyph } from '../../components/common/Glyph';
import { Inline, Rest } from '../../components/common/Inline';
import { COLUMN, SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { themedStyles } from '../../hooks/usePalette';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { formatDay } from '../../utils/formatDate';

interface TodayHeroProps {
  count: number;
  isCertain: boolean;
}

export function TodayHero({ count, isCertain }: TodayHeroProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const largeText = useLargeText();
  const calmHeadline = t(
    isCertain ? 'home.allReadHeadline' : 'home.plainHeadline',
  );

  return (
    <View style={styles.hero}>
      <Press
        accessibilityHint={t('home.openTimeline')}
        onPress={() =>
          navigation.navigate('Timeline', count > 0 ? { start: 'unread' } : {})
        }
      >
        <Inline gap={0} style={styles.content}>
          <Rest style={styles.words}>
            <AppText variant="label" color="heroAccent">
              {formatDay(today, 'long')}
            </AppText>
            <Inline gap={2}>
              <AppText variant="section">
                {count > 0 ? t('home.unreadHeadline', { count }) : calmHeadline}
              </AppText>
              <Glyph name="chevron-forward" color="heroAccent" />
            </Inline>
          </Rest>
          {!largeText && <NotebookPicture size={76} />}
        </Inline>
      </Press>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  hero: { backgroundColor: palette.hero },
  content: { ...COLUMN, paddingLeft: SPACE.gutter, paddingRight: SPACE.gap },
  words: { gap: 2, paddingVertical: 14 },
}));
