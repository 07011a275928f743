import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { SPACE } from '../../constants/theme';
import { useAfterFirstFrame } from '../../hooks/useAfterFirstFrame';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectUnreadQueue } from '../../store/unreadQueue';
import type { ScreenProps } from '../../types/navigation';

const DOUBLE_TAP_MS = 500;

interface NextUnreadProps {
  noticeId: string;
  /** Keeps its place after the last one, or the next tap would land on another button. */
  staysDocked: boolean;
}

export function NextUnread({
  noticeId,
  staysDocked,
}: NextUnreadProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'NoticeDetail'>['navigation']>();
  const queue = useAppSelector(selectUnreadQueue);
  // A notice that could not be loaded is still in the queue, and must not bar the way to those after it.
  const place = queue.findIndex(queued => queued.noticeId === noticeId);
  const others = [
    ...queue.slice(place + 1),
    ...queue.slice(0, Math.max(place, 0)),
  ];
  const [next] = others;

  // The second tap of a double tap would pass over a notice that was shown for an instant.
  const isPainted = useAfterFirstFrame();
  const [isArmed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(isPainted), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isPainted]);

  if (!next && !staysDocked) {
    return null;
  }
  return (
    <View style={!isArmed && styles.unarmed}>
      <AppButton
        variant={next ? 'primary' : 'outline'}
        icon={next ? 'arrow-forward' : 'checkmark-done'}
        label={
          next
            ? t('detail.nextUnread', { count: others.length })
            : t('detail.noNextUnread')
        }
        onPress={() =>
          isArmed &&
          (next
            ? navigation.setParams({
                noticeId: next.noticeId,
                studentId: next.studentId,
              })
            : navigation.goBack())
        }
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unarmed: { pointerEvents: 'box-only' },
  button: { minHeight: SPACE.target },
});
