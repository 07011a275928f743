import { noop } from 'es-toolkit';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Callout } from '../../components/common/Callout';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TitledCard } from '../../components/common/TitledCard';
import { useTranslation } from '../../i18n';
import { nowAndOnResume } from '../../services/lifecycle';
import { notifier } from '../../services/push/notifier';
import { useAppDispatch, useAppSelector } from '../../store';
import { settings } from '../../store/settings';

function AndroidDelivery(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isServiceOn = useAppSelector(state => state.settings.backgroundService);
  const [isOptimised, setOptimised] = useState(false);
  useEffect(
    () =>
      nowAndOnResume(() => notifier.isBatteryOptimised().then(setOptimised)),
    [],
  );

  return (
    <>
      <AppText color="neutral">
        {t(isServiceOn ? 'push.how.service' : 'push.how.fetch')}
      </AppText>
      <SwitchRow
        label={t('push.service')}
        hint={t('push.serviceHint')}
        value={isServiceOn}
        onValueChange={backgroundService =>
          dispatch(settings.actions.serviceSwitched(backgroundService))
        }
      />
      {isOptimised && (
        <Callout
          icon="battery-half"
          title={t('push.battery')}
          message={t('push.batteryTip')}
          action={{
            label: t('push.openBattery'),
            onPress: () => notifier.openBatterySettings().catch(noop),
          }}
        />
      )}
    </>
  );
}

export function DeliveryCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledCard icon="phone-portrait-outline" title={t('settings.delivery')}>
      {Platform.OS === 'android' ? (
        <AndroidDelivery />
      ) : (
        <AppText color="neutral">
          {t(Platform.OS === 'ios' ? 'push.how.ios' : 'push.how.web')}
        </AppText>
      )}
    </TitledCard>
  );
}
