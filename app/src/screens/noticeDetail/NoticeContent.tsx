import type { Notice } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { NoticeBody } from '../../components/body/NoticeBody';
import { AppText } from '../../components/common/AppText';
import { Callout } from '../../components/common/Callout';
import { Surface } from '../../components/common/Surface';
import { COLUMN, SPACE } from '../../constants/theme';
import { useTranslation } from '../../i18n';

const PADDING = 16;
const BORDER = 1;

export function NoticeContent({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  // Worked out, not measured, so that the first frame already has its tables in place.
  const { left, right } = useSafeAreaInsets();
  const width =
    Math.min(useSafeAreaFrame().width - left - right, COLUMN.maxWidth) -
    2 * (SPACE.gutter + PADDING + BORDER);

  if (notice.withdrawn) {
    return (
      <Callout
        tone="danger"
        icon="trash-outline"
        title={t('notices.withdrawnNote')}
      />
    );
  }
  if (notice.bodyPending) {
    return (
      <Callout
        tone="warning"
        icon="time-outline"
        title={t('notices.bodyPending')}
        message={t('notices.bodyPendingTip')}
      />
    );
  }
  return (
    <>
      {notice.edited && (
        <Callout
          tone="warning"
          icon="create-outline"
          title={t('notices.editedNote')}
        />
      )}
      <Surface style={styles.card}>
        {notice.bodyHtml ? (
          <NoticeBody html={notice.bodyHtml} width={width} />
        ) : (
          <AppText color="secondary">{t('notices.noBody')}</AppText>
        )}
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: PADDING } });
