import type { Subscription } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Glyph } from '../../components/common/Glyph';
import { Inline, Rest } from '../../components/common/Inline';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { formatPostedDay } from '../../utils/formatDate';

export function NewestNotice({
  boards,
}: {
  boards: Subscription[];
}): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const [newest] = boards
    .flatMap(({ kind, newestNotice }) =>
      newestNotice ? { kind, ...newestNotice } : [],
    )
    .sort((a, b) => b.postedAt.localeCompare(a.postedAt));

  if (!newest) {
    const isPending = boards.some(board => board.status === 'pending');
    const isEmpty = boards.every(board => board.status === 'ok');
    return isPending || isEmpty ? (
      <AppText color="secondary">
        {t(isPending ? 'home.firstRead' : 'home.noNotices')}
      </AppText>
    ) : null;
  }
  return (
    <Inline>
      <Rest>
        <AppText variant="label" color="accent">
          {t(`common.boardKind.${newest.kind}`)} ·{' '}
          {formatPostedDay(newest.postedAt, today)}
        </AppText>
        <AppText variant="heading" numberOfLines={2}>
          {newest.title}
        </AppText>
      </Rest>
      <Glyph name="chevron-forward" />
    </Inline>
  );
}
