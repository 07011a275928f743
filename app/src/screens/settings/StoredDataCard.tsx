import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { TitledCard } from '../../components/common/TitledCard';
import { ConfirmDialog } from '../../components/modals/ConfirmDialog';
import { postToast } from '../../services/toasts';
import { useTranslation } from '../../i18n';
import { useAppDispatch } from '../../store';
import { cache } from '../../store/cache';
import { eraseEverything } from '../../sync/eraseEverything';
import { explain } from '../../utils/describe';

export function StoredDataCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [erasure, setErasure] = useState<{ busy?: boolean; error?: string }>();

  function clearCache(): void {
    dispatch(cache.actions.cleared());
    postToast({ title: t('settings.cacheCleared') });
  }

  async function erase(): Promise<void> {
    setErasure({ busy: true });
    const failure = await eraseEverything();
    setErasure(failure && { error: explain(failure) });
    if (!failure) {
      postToast({ title: t('settings.erased') });
      navigation.goBack();
    }
  }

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
        onPress={() => setErasure({})}
      />
      <AppText variant="meta" color="secondary">
        {t('settings.eraseHint')}
      </AppText>
      <ConfirmDialog
        destructive
        visible={erasure !== undefined}
        title={t('settings.eraseTitle')}
        message={t('settings.eraseMessage')}
        confirmLabel={t('common.delete')}
        {...erasure}
        onConfirm={erase}
        onCancel={() => setErasure(undefined)}
      />
    </TitledCard>
  );
}
