import type { ReactElement } from 'react';
import { useLasting } from '../../hooks/useLasting';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectIsOffline } from '../../store/selectors';
import type { Subject } from '../../store/serverCopy';
import { Callout } from '../common/Callout';

/** Shows while a choice is stored on the phone, and still on its way to the server. */
export function UnsentNote({
  subject,
}: {
  subject: Subject;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isUnsent = useAppSelector(
    ({ serverCopy: { unapplied } }) =>
      subject in unapplied && !unapplied[subject]?.refusal,
  );
  const isSlow = useLasting(isUnsent);
  return isSlow || (isUnsent && isOffline) ? (
    <Callout
      icon="time-outline"
      title={t('settings.unsent')}
      message={t(
        isOffline ? 'settings.unsentOffline' : 'settings.unsentRetrying',
      )}
    />
  ) : null;
}
