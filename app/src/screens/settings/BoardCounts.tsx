import { boardUsage, LIMITS } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { CORNERS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import type { SettingsState } from './useSettings';

export function BoardCounts({ students }: SettingsState): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const usage = boardUsage(students);
  return (
    <View style={styles.card}>
      {(['classBoards', 'schoolBoards'] as const).map(kind => (
        <View key={kind} style={styles.count}>
          <AppText variant="heading" color="onBanner">
            {t(`settings.${kind}`, { used: usage[kind], most: LIMITS[kind] })}
          </AppText>
          <View style={styles.track}>
            <View
              style={[
                styles.used,
                { width: `${(100 * usage[kind]) / LIMITS[kind]}%` },
              ]}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    padding: SPACE.gutter,
    gap: 14,
    borderRadius: CORNERS.tile,
    backgroundColor: palette.banner,
  },
  count: { gap: 6 },
  track: { borderRadius: CORNERS.round, backgroundColor: palette.onBannerDisc },
  used: {
    height: 6,
    borderRadius: CORNERS.round,
    backgroundColor: palette.onBanner,
  },
}));
