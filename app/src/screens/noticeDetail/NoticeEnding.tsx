import type { Notice, Student } from '@notice-board/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { AppButton } from '../../components/common/AppButton';
import { useAfterFirstFrame } from '../../hooks/useAfterFirstFrame';
import { useTranslation } from '../../i18n';
import { openLink } from '../../services/links';
import { useAppSelector } from '../../store';
import { selectUnreadIds } from '../../store/selectors';
import type { ScreenProps } from '../../types/navigation';
import { AttachmentList } from './AttachmentList';

/** What follows the body: its files, the original, and the way to the next unread notice. */
export function NoticeEnding({
  notice,
  student,
}: {
  notice: Notice;
  student: Student;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'NoticeDetail'>['navigation']>();
  const ownBoardFirst = [
    ...student.subscriptions.filter(
      ({ boardId }) => boardId === notice.boardId,
    ),
    ...student.subscriptions,
  ];
  const unreadIds = useAppSelector(
    state =>
      selectUnreadIds(state, ownBoardFirst).filter(id => id !== notice.id),
    shallowEqual,
  );
  const [nextId] = unreadIds;
  if (!useAfterFirstFrame()) {
    return null;
  }
  return (
    <>
      <AttachmentList files={notice.attachments} />
      <AppButton
        variant="outline"
        icon="open-outline"
        role="link"
        label={t('notices.openOriginal')}
        onPress={() => openLink(notice.sourceUrl)}
      />
      {nextId !== undefined && (
        <AppButton
          icon="arrow-forward"
          label={t('notices.nextUnread', { count: unreadIds.length })}
          onPress={() =>
            navigation.replace('NoticeDetail', {
              noticeId: nextId,
              studentId: student.id,
            })
          }
        />
      )}
    </>
  );
}
