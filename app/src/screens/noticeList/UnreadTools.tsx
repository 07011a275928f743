import type { Subscription } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Press } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { Glyph } from '../../components/common/Glyph';
import { Inline } from '../../components/common/Inline';
import { SPACE } from '../../constants/theme';
import { useTranslation } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store';
import { readMarks } from '../../store/readMarks';
import { selectUnreadIds } from '../../store/selectors';

interface UnreadToolsProps {
  board: Subscription;
  unreadOnly: boolean;
  onUnreadOnly: (unreadOnly: boolean) => void;
}

export function UnreadTools({
  board,
  unreadOnly,
  onUnreadOnly,
}: UnreadToolsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnread = useAppSelector(
    state => selectUnreadIds(state, [board]).length > 0,
  );
  const color = unreadOnly ? 'accent' : 'neutral';
  return (
    <Inline wrap style={styles.tools}>
      <Press
        role="checkbox"
        aria-checked={unreadOnly}
        onPress={() => onUnreadOnly(!unreadOnly)}
        style={styles.tool}
      >
        <Glyph
          name={unreadOnly ? 'checkbox' : 'square-outline'}
          color={color}
        />
        <AppText variant="label" color={color}>
          {t('notices.unreadOnly')}
        </AppText>
      </Press>
      <Press
        disabled={!hasUnread}
        onPress={() =>
          dispatch(readMarks.actions.marked(board.recentNoticeIds))
        }
        style={styles.tool}
      >
        <Glyph name="checkmark-done" color="accent" />
        <AppText variant="label" color="accent">
          {t('notices.markAllRead')}
        </AppText>
      </Press>
    </Inline>
  );
}

const styles = StyleSheet.create({
  tools: { justifyContent: 'space-between', marginTop: -4 },
  tool: {
    minHeight: SPACE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
