import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import { StateMessage } from './StateMessage';

/** Takes the place of a screen that threw while drawing. */
export function CrashNotice({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.centre}>
      <StateMessage
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{
          label: t('common.backToHome'),
          onPress: () => resetErrorBoundary(),
        }}
      />
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { backgroundColor: palette.page },
  centre: { flexGrow: 1, justifyContent: 'center', padding: SPACE.gutter },
}));
