import type { Notice, Student } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { COLUMN, CORNERS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { placeOf } from '../../utils/describe';
import { formatPostedAt } from '../../utils/formatDate';

export function NoticeHero({
  notice,
  student,
}: {
  notice: Notice;
  student: Student;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.words}>
        <AppText variant="meta" color="onAccent">
          {placeOf(student)}
        </AppText>
        <AppText
          selectable
          role="heading"
          aria-level={2}
          variant="hero"
          color="onAccent"
        >
          {notice.title}
        </AppText>
        <AppText variant="meta" color="onAccent">
          {[formatPostedAt(notice.postedAt), notice.author]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  hero: {
    backgroundColor: palette.accent,
    borderBottomLeftRadius: CORNERS.tile,
    borderBottomRightRadius: CORNERS.tile,
  },
  words: {
    ...COLUMN,
    paddingHorizontal: SPACE.gutter,
    paddingTop: 8,
    paddingBottom: 24,
    gap: 6,
  },
}));
