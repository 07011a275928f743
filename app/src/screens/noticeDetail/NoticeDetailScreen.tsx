import type { ReactElement } from 'react';
import { LoadFailure } from '../../components/shared/LoadFailure';
import { LoadingRows } from '../../components/shared/LoadingRows';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { ScrollPage } from '../../components/shared/ScrollPage';
import { StateMessage } from '../../components/shared/StateMessage';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { NoticeContent } from './NoticeContent';
import { NoticeEnding } from './NoticeEnding';
import { NoticeHero } from './NoticeHero';
import { ShareBar } from './ShareBar';
import { useNoticeDetail } from './useNoticeDetail';

export function NoticeDetailScreen({
  route: { params },
}: ScreenProps<'NoticeDetail'>): ReactElement {
  const { t } = useTranslation();
  const { notice, student, board, failure, retry } = useNoticeDetail(params);
  const title =
    student && board
      ? `${student.label} · ${t(`common.boardKind.${board.kind}`)}`
      : t('notices.detailTitle');

  if (!notice || !student) {
    const isGone = notice !== undefined || failure?.code === 'not_found';
    const waiting = failure ? (
      <LoadFailure {...failure} onRetry={retry} />
    ) : (
      <LoadingRows height={72} />
    );
    return (
      <ScreenFrame title={title}>
        <ScrollPage>
          {isGone ? (
            <StateMessage
              icon="document-outline"
              tone="neutral"
              title={t('notices.gone')}
              message={t('notices.goneTip')}
            />
          ) : (
            waiting
          )}
        </ScrollPage>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      variant="accent"
      title={title}
      footer={<ShareBar notice={notice} school={student.school} />}
    >
      <ScrollPage hero={<NoticeHero notice={notice} student={student} />}>
        <OfflineBanner />
        <NoticeContent notice={notice} />
        <NoticeEnding notice={notice} student={student} />
      </ScrollPage>
    </ScreenFrame>
  );
}
