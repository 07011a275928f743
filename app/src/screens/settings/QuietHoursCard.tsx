import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/common/Callout';
import { Inline } from '../../components/common/Inline';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TitledCard } from '../../components/common/TitledCard';
import { SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { useTranslation } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectQuietHoursUnsent } from '../../sync/catchUp';
import { selectIsOffline } from '../../store/selectors';
import { settings } from '../../store/settings';
import { TimeField } from './TimeField';

export function QuietHoursCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const quiet = useAppSelector(state => state.settings.quiet);
  const isWaiting = useAppSelector(
    state => selectIsOffline(state) && selectQuietHoursUnsent(state),
  );
  const field = useLargeText() ? styles.stacked : styles.half;
  const change = (changes: Partial<typeof quiet>): unknown =>
    dispatch(settings.actions.changed({ quiet: { ...quiet, ...changes } }));

  return (
    <TitledCard icon="moon-outline" title={t('settings.quietSection')}>
      <SwitchRow
        label={t('settings.quietHours')}
        hint={t('settings.quietHint')}
        value={quiet.enabled}
        onValueChange={enabled => change({ enabled })}
      />
      {quiet.enabled && (
        <Inline wrap gap={SPACE.gap}>
          <View style={field}>
            <TimeField
              label={t('settings.quietStart')}
              value={quiet.start}
              onChange={start => change({ start })}
            />
          </View>
          <View style={field}>
            <TimeField
              label={t('settings.quietEnd')}
              value={quiet.end}
              onChange={end => change({ end })}
            />
          </View>
        </Inline>
      )}
      {quiet.enabled && quiet.start === quiet.end && (
        <Callout tone="warning" title={t('settings.quietEmpty')} />
      )}
      {isWaiting && <Callout title={t('settings.quietUnsynced')} />}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, minWidth: 130 },
  stacked: { width: '100%' },
});
