import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Callout } from '../../components/common/Callout';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TitledCard } from '../../components/common/TitledCard';
import { useTranslation } from '../../i18n';
import { formatUpdatedAt } from '../../utils/formatDate';
import { useDelivery } from './useDelivery';

export function DeliveryCard(): ReactElement {
  const { t } = useTranslation();
  const { way, heardAt, heardClosedAt, isServiceOn, switchService, step } =
    useDelivery();
  const timeOf = (instant: number): string =>
    instant ? formatUpdatedAt(instant, Date.now()) : t('push.notYet');

  return (
    <TitledCard icon="phone-portrait-outline" title={t('settings.delivery')}>
      <AppText color="neutral">{t(`push.how.${way}`)}</AppText>
      <View>
        <AppText variant="meta" color="secondary">
          {t('push.heard', { time: timeOf(heardAt) })}
        </AppText>
        {Platform.OS !== 'web' && (
          <AppText variant="meta" color="secondary">
            {t('push.heardClosed', { time: timeOf(heardClosedAt) })}
          </AppText>
        )}
      </View>
      {Platform.OS === 'android' && (
        <SwitchRow
          label={t('push.service')}
          hint={t('push.serviceHint')}
          value={isServiceOn}
          onValueChange={switchService}
        />
      )}
      {step && (
        <Callout
          title={t(`push.step.${step.name}.title`)}
          message={t(`push.step.${step.name}.tip`)}
          action={{
            label: t(`push.step.${step.name}.action`),
            onPress: step.take,
          }}
        />
      )}
    </TitledCard>
  );
}
