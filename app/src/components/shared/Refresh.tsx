import type { ReactElement } from 'react';
import {
  Platform,
  RefreshControl,
  type RefreshControlProps,
} from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import type { RefreshState } from '../../hooks/useRefresh';
import { useTranslation } from '../../i18n';
import { DiscButton } from '../common/DiscButton';

/** For a list's `refreshControl`. Android hands it the list as children, so every prop is passed on. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const palette = usePalette();
  return (
    <RefreshControl
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.card}
      {...props}
    />
  );
}

/** A browser cannot pull to refresh, so its header gets a button. */
export function RefreshButton({
  refreshing,
  onRefresh,
}: RefreshState): ReactElement | null {
  const { t } = useTranslation();
  if (Platform.OS !== 'web') {
    return null;
  }
  return (
    <DiscButton
      icon="refresh"
      label={t('common.refresh')}
      busy={refreshing}
      onPress={() => onRefresh()}
    />
  );
}
