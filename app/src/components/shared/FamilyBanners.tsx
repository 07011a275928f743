import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useLasting } from '../../hooks/useLasting';
import { useTranslation } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectIsFamilyUnknown } from '../../store/selectors';
import type { Subject } from '../../store/serverCopy';
import { heldChildren, storageHealth } from '../../store/storageHealth';
import { Callout } from '../common/Callout';
import { RefusalNote } from './RefusalNote';

function UnreadableData(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const names = useAppSelector(state => state.storageHealth.unreadable);
  const isRecovering = useAppSelector(selectIsFamilyUnknown);
  if (names.length === 0) {
    return null;
  }
  const part = names.some(heldChildren) ? 'students' : 'other';
  return (
    <Callout
      tone="warning"
      icon="warning-outline"
      title={t(`settings.unreadable.${part}`)}
      message={t(
        isRecovering
          ? 'settings.unreadable.recovering'
          : `settings.unreadable.${part}Tip`,
      )}
      onDismiss={
        isRecovering
          ? undefined
          : () => dispatch(storageHealth.actions.lossAcknowledged())
      }
    />
  );
}

/** Whatever keeps the parent's choices from being stored or applied. A child's own refusal stands with the child. */
export function FamilyBanners(): ReactElement {
  const { t } = useTranslation();
  const isWriteFailing = useAppSelector(
    state => state.storageHealth.isWriteFailing,
  );
  const isErasing = useLasting(
    useAppSelector(state => state.device.erasedIds.length > 0),
  );
  const subjects = useAppSelector(
    ({ serverCopy, family }) =>
      Object.keys(serverCopy.unapplied).filter(
        subject => !family.children[subject.replace('child/', '')],
      ) as Subject[],
    shallowEqual,
  );
  return (
    <>
      {isWriteFailing && (
        <Callout
          tone="danger"
          icon="alert-circle"
          title={t('common.storageFailed')}
        />
      )}
      <UnreadableData />
      {subjects.map(subject => (
        <RefusalNote key={subject} subject={subject} />
      ))}
      {isErasing && (
        <Callout
          icon="trash-outline"
          title={t('settings.erasedHere')}
          message={t('settings.erasingOnServer')}
        />
      )}
    </>
  );
}
