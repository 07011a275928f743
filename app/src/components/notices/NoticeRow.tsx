import { isMuted, postedDate } from '@notice-board/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { childTone, COLUMN, CORNERS, SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { themedStyles } from '../../hooks/usePalette';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { navigationRef } from '../../services/navigationRef';
import { useAppSelector } from '../../store';
import { selectNotice } from '../../store/selectors';
import { selectIsUnread } from '../../store/unread';
import { boardName } from '../../utils/describe';
import type { Followers } from '../../utils/followers';
import { formatPostedDay } from '../../utils/formatDate';
import { Press } from '../animations/Press';
import { AppText } from '../common/AppText';
import { Fact } from '../common/Fact';
import { Glyph } from '../common/Glyph';
import { Inline, Rest } from '../common/Inline';
import { Pill } from '../common/Pill';
import { Surface } from '../common/Surface';
import { MarkedText } from './MarkedText';
import { marksOf, NoticeMarks } from './NoticeMarks';

export interface RowNames {
  /** What the list mixes, and each row therefore names. */
  names?: 'board' | 'childAndBoard';
}

interface NoticeRowProps extends RowNames {
  noticeId: string;
  followers: Followers;
  query: string;
  matchedLine: string | undefined;
}

/** Each row watches its own notice and read mark, so reading one redraws one. */
export const NoticeRow = memo(function Row({
  noticeId,
  followers,
  names,
  query,
  matchedLine,
}: NoticeRowProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const lines = useLargeText() ? 3 : 2;
  const notice = useAppSelector(state => selectNotice(state, noticeId));
  const isNew = useAppSelector(state => selectIsUnread(state, noticeId));
  const readers = followers[notice?.boardId ?? ''] ?? [];
  const [reader] = readers;
  if (!notice || !reader) {
    return null;
  }
  const { board, student } = reader;
  const muted = readers.every(each =>
    isMuted(notice.title, each.board.mutedWords),
  );
  const isUnread =
    isNew &&
    readers.some(each => each.board.recentNoticeIds.includes(noticeId));
  const isDimmed = (muted && !isUnread) || notice.withdrawn;
  const match = matchedLine === notice.title ? undefined : matchedLine;
  const words = notice.withdrawn ? '' : match || (muted ? '' : notice.preview);
  // A class's latest day says what to bring tomorrow, often at the end of a list.
  const isLatestOfClass =
    board.kind === 'classNotice' &&
    postedDate(notice.postedAt) ===
      postedDate(board.newestNotice?.postedAt ?? '');
  const children = names === 'childAndBoard' ? readers : [];
  const day = formatPostedDay(notice.postedAt, today);
  const hasFiles = notice.attachments.length > 0 || notice.hasUnlistedFiles;
  const spoken = [
    isUnread && t('notices.unread'),
    notice.title,
    ...children.map(child => child.student.label),
    names && boardName(board.kind),
    day,
    notice.author,
    muted && t('notices.muted'),
    ...marksOf(notice).map(mark => t(`notices.${mark}`)),
    words,
    hasFiles && t('notices.hasFiles'),
  ];
  const readColor = isDimmed ? 'secondary' : 'neutral';

  return (
    <View style={styles.slot}>
      <Press
        testID="notice-row"
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() =>
          navigationRef.navigate('NoticeDetail', {
            noticeId,
            studentId: student.id,
          })
        }
      >
        <Surface
          variant="row"
          edge={isUnread ? 'accent' : 'fieldBorder'}
          style={[styles.card, isDimmed && styles.dimmed]}
        >
          <Inline>
            <Rest>
              <MarkedText
                text={notice.title}
                query={query}
                variant="row"
                color={isUnread ? 'text' : readColor}
                numberOfLines={lines + 1}
                style={[
                  !isUnread && styles.read,
                  notice.withdrawn && styles.struck,
                ]}
              />
            </Rest>
            {isUnread && <View style={styles.dot} />}
          </Inline>
          <Inline wrap style={styles.facts}>
            {children.map(child => (
              <Pill
                key={child.student.id}
                solid
                tone={childTone(child.place)}
                label={child.student.label}
              />
            ))}
            {names && (
              <AppText variant="label" color="neutral">
                {boardName(board.kind)}
              </AppText>
            )}
            <Fact icon="calendar-outline" text={day} />
            {notice.author !== '' && (
              <Fact icon="person-outline" text={notice.author} />
            )}
            {hasFiles && <Glyph name="attach" size={17} />}
            {muted && (
              <Fact
                icon="notifications-off-outline"
                text={t('notices.muted')}
              />
            )}
            <NoticeMarks notice={notice} />
          </Inline>
          {words !== '' && (
            <MarkedText
              text={words}
              query={query}
              color={isUnread ? 'text' : readColor}
              numberOfLines={isLatestOfClass ? undefined : lines}
            />
          )}
        </Surface>
      </Press>
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  slot: { ...COLUMN, paddingHorizontal: SPACE.gutter, paddingBottom: 10 },
  card: { gap: 3, paddingVertical: 12 },
  dimmed: {
    backgroundColor: palette.page,
    borderColor: palette.fieldBorder,
    boxShadow: 'none',
  },
  read: { fontWeight: '600' },
  struck: { textDecorationLine: 'line-through' },
  facts: { rowGap: 2, marginBottom: 2 },
  dot: {
    width: 9,
    height: 9,
    borderRadius: CORNERS.round,
    backgroundColor: palette.accent,
  },
}));
