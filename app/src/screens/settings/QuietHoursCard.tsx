import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Callout } from '../../components/common/Callout';
import { Inline } from '../../components/common/Inline';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TitledCard } from '../../components/common/TitledCard';
import { DateTimeField } from '../../components/modals/DateTimeField';
import { UnsentNote } from '../../components/shared/UnsentNote';
import { SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { useTranslation } from '../../i18n';
import type { SettingsState } from './useSettings';

export function QuietHoursCard({
  quiet,
  changeQuiet: change,
}: SettingsState): ReactElement {
  const { t } = useTranslation();
  const field = useLargeText() ? styles.stacked : styles.half;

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
            <DateTimeField
              mode="time"
              label={t('settings.quietStart')}
              value={quiet.start}
              onChange={start => change({ start })}
            />
          </View>
          <View style={field}>
            <DateTimeField
              mode="time"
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
      <UnsentNote subject="quietHours" />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, minWidth: 130 },
  stacked: { width: '100%' },
});
