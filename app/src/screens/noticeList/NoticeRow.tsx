import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Press } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { Glyph } from '../../components/common/Glyph';
import { Inline, Rest } from '../../components/common/Inline';
import { Pill } from '../../components/common/Pill';
import { Surface } from '../../components/common/Surface';
import { COLUMN, CORNERS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { navigationRef } from '../../services/navigationRef';
import { useAppSelector } from '../../store';
import { formatPostedDay } from '../../utils/formatDate';

interface NoticeRowProps {
  noticeId: string;
  studentId: string;
  /** Only a recent notice can be unread. */
  isRecent: boolean;
}

const MARK_TONES = {
  pinned: 'info',
  edited: 'warning',
  withdrawn: 'danger',
} as const;
const MARKS = ['pinned', 'edited', 'withdrawn'] as const;

/** Each row watches its own notice and read mark, so reading one redraws one. */
export const NoticeRow = memo(function Row({
  noticeId,
  studentId,
  isRecent,
}: NoticeRowProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const notice = useAppSelector(state => state.cache.notices[noticeId]);
  const isUnread = useAppSelector(
    state => isRecent && !state.readMarks[noticeId],
  );
  if (!notice) {
    return null;
  }
  const day = formatPostedDay(notice.postedAt, today);
  const marks = MARKS.filter(mark => notice[mark]);
  const hasFiles = notice.attachments.length > 0;
  const spoken = [
    isUnread && t('notices.unread'),
    notice.title,
    day,
    ...marks.map(mark => t(`notices.${mark}`)),
    hasFiles && t('notices.hasFiles'),
  ];

  return (
    <View style={styles.slot}>
      <Press
        testID="notice-row"
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() =>
          navigationRef.navigate('NoticeDetail', { noticeId, studentId })
        }
      >
        <Surface
          variant="row"
          edge={isUnread ? 'accent' : 'fieldBorder'}
          style={styles.card}
        >
          <Inline>
            <Rest>
              <AppText
                variant="row"
                color={isUnread ? 'text' : 'neutral'}
                numberOfLines={3}
                style={!isUnread && styles.read}
              >
                {notice.title}
              </AppText>
            </Rest>
            {isUnread && <View style={styles.dot} />}
          </Inline>
          <Inline wrap gap={6}>
            <AppText variant="meta" color="secondary">
              {day}
            </AppText>
            {hasFiles && <Glyph name="attach" size={17} />}
            {marks.map(mark => (
              <Pill
                key={mark}
                tone={MARK_TONES[mark]}
                label={t(`notices.${mark}`)}
              />
            ))}
          </Inline>
        </Surface>
      </Press>
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  slot: { ...COLUMN, paddingHorizontal: SPACE.gutter, paddingBottom: 10 },
  card: { gap: 4, paddingVertical: 14 },
  read: { fontWeight: '500' },
  dot: {
    width: 9,
    height: 9,
    borderRadius: CORNERS.round,
    backgroundColor: palette.accent,
  },
}));
