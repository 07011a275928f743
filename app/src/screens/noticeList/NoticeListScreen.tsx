import { useState, type ReactElement } from 'react';
import { DiscButton } from '../../components/common/DiscButton';
import { RefreshButton } from '../../components/shared/Refresh';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { StateMessage } from '../../components/shared/StateMessage';
import { useRefresh } from '../../hooks/useRefresh';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectStudent, selectUnreadIds } from '../../store/selectors';
import type { ScreenProps } from '../../types/navigation';
import { BoardList } from './BoardList';
import { BoardSegments } from './BoardSegments';

export function NoticeListScreen({
  route: { params },
  navigation,
}: ScreenProps<'NoticeList'>): ReactElement {
  const { t } = useTranslation();
  const student = useAppSelector(state =>
    selectStudent(state, params.studentId),
  );
  const refresh = useRefresh();
  const boards = student?.subscriptions ?? [];
  const [kind, setKind] = useState(
    useAppSelector(
      state =>
        boards.find(board => selectUnreadIds(state, [board]).length > 0)?.kind,
    ),
  );
  const board = boards.find(candidate => candidate.kind === kind) ?? boards[0];

  return (
    <ScreenFrame
      title={
        student
          ? `${student.label} · ${student.className ?? student.school.name}`
          : t('notices.detailTitle')
      }
      actions={
        <>
          <RefreshButton {...refresh} />
          <DiscButton
            icon="restaurant-outline"
            label={t('meals.title')}
            onPress={() => navigation.navigate('Meals', params)}
          />
        </>
      }
    >
      {board ? (
        <BoardList
          key={board.boardId}
          studentId={params.studentId}
          board={board}
          refresh={refresh}
          segments={
            <BoardSegments
              boards={boards}
              selected={board.kind}
              onSelect={setKind}
            />
          }
        />
      ) : (
        <StateMessage icon="person-outline" title={t('notices.goneTip')} />
      )}
    </ScreenFrame>
  );
}
