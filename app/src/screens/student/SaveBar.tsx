import type { ReactElement } from 'react';
import { AppButton } from '../../components/common/AppButton';
import { Callout } from '../../components/common/Callout';
import { useTranslation } from '../../i18n';
import { failureOf } from '../../services/http';
import { explain } from '../../services/explain';
import { InLineNote } from './ListingWait';
import type { Saving } from './useSaving';

/** Stays in sight, so that a failed save is seen wherever the form is scrolled to. */
export function SaveBar({
  run,
  busy,
  line,
  stopWaiting,
  error,
}: Saving): ReactElement {
  const { t } = useTranslation();
  const cause = explain(error);
  const words = failureOf(error)?.code?.endsWith('_limit')
    ? { title: cause ?? '', message: t('student.limitTip') }
    : { title: t('student.saveFailed'), message: cause };
  return (
    <>
      {cause !== undefined && (
        <Callout tone="danger" icon="alert-circle" {...words} />
      )}
      {line === 'leaving' && (
        <Callout icon="hourglass-outline" title={t('student.lastTry')} />
      )}
      {line === 'waiting' && (
        <InLineNote
          action={{
            icon: 'close',
            label: t('student.stopWaiting'),
            onPress: stopWaiting,
          }}
        />
      )}
      <AppButton label={t('student.save')} busy={busy} onPress={run} />
    </>
  );
}
