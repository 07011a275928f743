import type { BoardKind, Subscription } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Segments } from '../../components/common/Segments';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectUnreadIds } from '../../store/selectors';

interface BoardSegmentsProps {
  boards: Subscription[];
  selected: BoardKind;
  onSelect: (kind: BoardKind) => void;
}

export function BoardSegments({
  boards,
  ...choice
}: BoardSegmentsProps): ReactElement {
  const { t } = useTranslation();
  const counts = useAppSelector(
    state => boards.map(board => selectUnreadIds(state, [board]).length),
    shallowEqual,
  );
  return (
    <Segments
      options={boards.map(({ kind }, index) => ({
        value: kind,
        label: t(`common.boardKind.${kind}`),
        unread: counts[index],
      }))}
      {...choice}
    />
  );
}
