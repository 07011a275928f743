import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/common/Callout';
import { DiscButton } from '../../components/common/DiscButton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { ScrollPage } from '../../components/shared/ScrollPage';
import { SPACE } from '../../constants/theme';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectIsOffline } from '../../store/selectors';
import type { AppRoutes, ScreenProps } from '../../types/navigation';
import { boardName } from '../../utils/describe';
import { MissingNotice } from './MissingNotice';
import { NextUnread } from './NextUnread';
import { NoticeContent } from './NoticeContent';
import { NoticeHero } from './NoticeHero';
import { READING_GUTTER } from './ReadingCard';
import { ShareBar } from './ShareBar';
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
    retry,
    markUnread,
  } = useNoticeDetail(target);
  const isOffline = useAppSelector(selectIsOffline);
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
          <DiscButton
            variant="onAccent"
            icon="mail-unread-outline"
            label={t('detail.markUnread')}
            onPress={markUnread}
          />
        )
      }
      footer={
        <>
          <ShareBar notice={notice} letters={letters} school={student.school} />
          {next}
        </>
      }
    >
      <ScrollPage dense hero={<NoticeHero notice={notice} student={student} />}>
        <View style={styles.cards}>
          <OfflineBanner />
          {!isOffline && (failure || board?.status === 'unavailable') && (
            <Callout
              icon="cloud-offline-outline"
              title={t('detail.unchecked')}
              message={t('detail.uncheckedTip')}
            />
          )}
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
