import type { Student } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NotebookPicture } from '../../assets/NotebookPicture';
import { AppText } from '../../components/common/AppText';
import { Inline, Rest } from '../../components/common/Inline';
import { COLUMN, SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { themedStyles } from '../../hooks/usePalette';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectIsOffline, selectUnreadIds } from '../../store/selectors';
import { formatDay } from '../../utils/formatDate';

export function TodayHero({ students }: { students: Student[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const largeText = useLargeText();
  const boards = students.flatMap(student => student.subscriptions);
  const count = useAppSelector(state => selectUnreadIds(state, boards).length);
  // "All caught up" is only said when every board is known to be current.
  const isCertain =
    !useAppSelector(selectIsOffline) &&
    boards.every(board => board.status === 'ok');
  const calmHeadline = t(
    isCertain ? 'home.allReadHeadline' : 'home.plainHeadline',
  );

  return (
    <View style={styles.hero}>
      <Inline style={styles.content}>
        <Rest style={styles.words}>
          <AppText variant="row" color="heroAccent">
            {formatDay(today, 'long')}
          </AppText>
          <AppText variant="page">
            {count > 0 ? t('home.unreadHeadline', { count }) : calmHeadline}
          </AppText>
        </Rest>
        {!largeText && <NotebookPicture size={124} />}
      </Inline>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  hero: { backgroundColor: palette.hero },
  content: { ...COLUMN, paddingHorizontal: SPACE.gutter, paddingVertical: 16 },
  words: { gap: 4 },
}));
