import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DiscButton } from '../../components/common/DiscButton';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { ScrollPage } from '../../components/shared/ScrollPage';
import { SPACE } from '../../constants/theme';
import { useTranslation } from '../../i18n';
import type { AppRoutes, ScreenProps } from '../../types/navigation';
import { boardName } from '../../utils/describe';
import { LateButtons } from './LateButtons';
import { MissingNotice } from './MissingNotice';
import { NextUnread } from './NextUnread';
import { NoticeContent } from './NoticeContent';
import { NoticeHero } from './NoticeHero';
import { READING_GUTTER } from './ReadingCard';
import { ShareBar } from './ShareBar';
import { Staleness } from './Staleness';
import { useNoticeDetail } from './useNoticeDetail';

function NoticePage({
  isCatchingUp,
  ...target
}: AppRoutes['NoticeDetail'] & { isCatchingUp: boolean }): ReactElement {
  const { t } = useTranslation();
  const {
    notice,
    student,
    board,
    letters,
    readKey,
    failure,
    hasCheckFailed,
    retry,
    markUnread,
  } = useNoticeDetail(target);
  const title =
    student && board
      ? `${student.label} · ${boardName(board.kind)}`
      : t('detail.title');
  const next = (
    <NextUnread noticeId={target.noticeId} staysDocked={isCatchingUp} />
  );

  if (!notice || !student) {
    return (
      <ScreenFrame title={title} footer={isCatchingUp && next}>
        <ScrollPage>
          <MissingNotice
            isUnfollowed={notice !== undefined}
            failure={failure}
            retry={retry}
          />
        </ScrollPage>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      variant="accent"
      title={title}
      actions={
        !notice.withdrawn && (
          <LateButtons atOnce={isCatchingUp}>
            <DiscButton
              variant="onAccent"
              icon="mail-unread-outline"
              label={t('detail.markUnread')}
              onPress={markUnread}
            />
          </LateButtons>
        )
      }
      footer={
        <LateButtons atOnce={isCatchingUp}>
          <ShareBar notice={notice} letters={letters} school={student.school} />
          {next}
        </LateButtons>
      }
    >
      <ScrollPage
        // A parent halfway down is taken back to the top, where a correction or withdrawal is told.
        key={`${notice.version} ${notice.withdrawn}`}
        dense
        hero={<NoticeHero notice={notice} student={student} />}
      >
        <View style={styles.cards}>
          <Staleness
            notice={notice}
            board={board}
            hasCheckFailed={hasCheckFailed}
          />
          <NoticeContent notice={notice} letters={letters} readKey={readKey} />
        </View>
      </ScrollPage>
    </ScreenFrame>
  );
}

/** "Next unread" turns the page within this one screen. */
export function NoticeDetailScreen({
  route: { params },
}: ScreenProps<'NoticeDetail'>): ReactElement {
  const [firstId] = useState(params.noticeId);
  return (
    <NoticePage
      key={params.noticeId}
      {...params}
      isCatchingUp={params.noticeId !== firstId}
    />
  );
}

const styles = StyleSheet.create({
  cards: { marginHorizontal: READING_GUTTER - SPACE.gutter, gap: SPACE.gap },
});
