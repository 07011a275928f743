import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectStudents } from '../../store/selectors';
import { Callout } from '../common/Callout';

/** Shows only while notifications are refused. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isDenied = useAppSelector(
    state =>
      state.settings.pushToken === null && selectStudents(state).length > 0,
  );
  if (!isDenied) {
    return null;
  }
  return (
    <Callout
      tone="warning"
      icon="notifications-off-outline"
      title={t('push.denied')}
      message={t('push.deniedTip')}
      action={{
        label: t('push.openSettings'),
        onPress: () => Linking.openSettings(),
      }}
    />
  );
}
