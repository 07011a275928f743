import type { Notice, Student } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { COLUMN, CORNERS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { placeOf } from '../../utils/describe';
import { formatPostedAt } from '../../utils/formatDate';
import { KeepChips } from './KeepChips';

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
        <AppText variant="meta" color="onBanner">
          {placeOf(student)}
        </AppText>
        <AppText
          selectable
          role="heading"
          aria-level={2}
          variant="hero"
          color="onBanner"
        >
          {notice.title}
        </AppText>
        <AppText variant="meta" color="onBanner">
          {[formatPostedAt(notice.postedAt), notice.author]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
        <KeepChips notice={notice} studentId={student.id} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  hero: {
    backgroundColor: palette.banner,
    borderBottomLeftRadius: CORNERS.tile,
    borderBottomRightRadius: CORNERS.tile,
  },
  words: {
    ...COLUMN,
    paddingHorizontal: SPACE.gutter,
    paddingTop: 4,
    paddingBottom: 10,
    gap: 4,
  },
}));
