import type { ReactElement } from 'react';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { TitledCard } from '../../components/common/TitledCard';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { useTranslation } from '../../i18n';
import type { SettingsState } from './useSettings';

export function StoredDataCard({
  clearCache,
  erasure,
}: SettingsState): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledCard icon="server-outline" title={t('settings.data')}>
      <AppButton
        variant="outline"
        label={t('settings.clearCache')}
        onPress={clearCache}
      />
      <AppText variant="meta" color="secondary">
        {t('settings.clearCacheHint')}
      </AppText>
      <AppButton
        variant="danger"
        label={t('settings.erase')}
        onPress={erasure.ask}
      />
      <AppText variant="meta" color="secondary">
        {t('settings.eraseHint')}
      </AppText>
      <ConfirmDialog
        destructive
        visible={erasure.step !== 'idle'}
        title={t('settings.eraseTitle')}
        message={t('settings.eraseMessage')}
        confirmLabel={t('common.delete')}
        busy={erasure.step === 'busy'}
        error={
          erasure.step === 'failed' ? t('settings.notAllErased') : undefined
        }
        onConfirm={erasure.confirm}
        onCancel={erasure.cancel}
      />
    </TitledCard>
  );
}
