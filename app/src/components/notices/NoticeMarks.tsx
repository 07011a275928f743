import type { Notice } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { Pill } from '../common/Pill';

const TONES = {
  pinned: 'info',
  edited: 'warning',
  withdrawn: 'danger',
} as const;

type Mark = keyof typeof TONES;
type Marked = Partial<Pick<Notice, Mark>>;

/** A withdrawal makes the other marks moot. */
export function marksOf(notice: Marked): Mark[] {
  return notice.withdrawn
    ? ['withdrawn']
    : (['pinned', 'edited'] as const).filter(mark => notice[mark]);
}

export function NoticeMarks({ notice }: { notice: Marked }): ReactElement[] {
  const { t } = useTranslation();
  return marksOf(notice).map(mark => (
    <Pill key={mark} tone={TONES[mark]} label={t(`notices.${mark}`)} />
  ));
}
