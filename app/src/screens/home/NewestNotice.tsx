import type { Subscription } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Inline } from '../../components/common/Inline';
import { MarkedText } from '../../components/notices/MarkedText';
import { NoticeMarks } from '../../components/notices/NoticeMarks';
import { useLargeText } from '../../hooks/useLargeText';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { boardName } from '../../utils/describe';
import { byNewestNotice } from '../../utils/followers';
import { formatPostedDay } from '../../utils/formatDate';

interface NewestNoticeProps {
  boards: Subscription[];
  /** Home must fit several cards. */
  isBrief: boolean;
}

export function NewestNotice({
  boards,
  isBrief,
}: NewestNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const isTight = !useLargeText() && isBrief;
  const [board] = byNewestNotice(boards);
  const notice = board?.newestNotice;

  if (!notice) {
    const isPending = boards.some(({ status }) => status === 'pending');
    const isEmpty = board && boards.every(({ status }) => status === 'ok');
    return isPending || isEmpty ? (
      <AppText color="secondary">
        {t(isPending ? 'home.firstRead' : 'home.noNotices')}
      </AppText>
    ) : null;
  }
  const hasWords = notice.preview !== '';
  return (
    <View>
      <Inline wrap gap={6} style={styles.origin}>
        <AppText variant="label" color="accent">
          {boardName(board.kind)} · {formatPostedDay(notice.postedAt, today)}
        </AppText>
        <NoticeMarks notice={{ edited: notice.edited }} />
      </Inline>
      <AppText variant="row" numberOfLines={isTight && hasWords ? 1 : 3}>
        {notice.title}
      </AppText>
      {hasWords && (
        <MarkedText text={notice.preview} numberOfLines={isTight ? 2 : 5} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ origin: { minHeight: 20, rowGap: 0 } });
