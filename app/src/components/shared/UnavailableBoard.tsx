import type { Subscription } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { Callout } from '../common/Callout';

/** Says why a board cannot be read, if it cannot. */
export function UnavailableBoard({
  board: { kind, status, reason },
}: {
  board: Subscription;
}): ReactElement | null {
  const { t } = useTranslation();
  if (status !== 'unavailable') {
    return null;
  }
  return (
    <Callout
      tone="warning"
      icon="alert-circle"
      title={`${t(`common.boardKind.${kind}`)} · ${t('common.unavailable')}`}
      message={`${t(`common.reason.${reason ?? 'notUnderstood'}`)} ${t('home.retriedLater')}`}
    />
  );
}
