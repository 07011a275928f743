import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Press } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { DiscButton } from '../../components/common/DiscButton';
import { Fact } from '../../components/common/Fact';
import { Inline } from '../../components/common/Inline';
import { ReminderSheet } from '../../components/modals/ReminderSheet';
import { MarkedText } from '../../components/notices/MarkedText';
import { NoticeMarks } from '../../components/notices/NoticeMarks';
import { SPACE } from '../../constants/theme';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { isCorrectedSinceKept, type KeptNotice } from '../../store/keptNotices';
import { selectStudent } from '../../store/selectors';
import { formatUpdatedAt } from '../../utils/formatDate';

interface KeptRowProps {
  kept: KeptNotice;
  onTick: () => void;
}

export function KeptRow({ kept, onTick }: KeptRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSettingReminder, setSettingReminder] = useState(false);
  const { notice, studentId, remindAt } = kept;
  const { id: noticeId, title, preview, withdrawn } = notice;
  const child = useAppSelector(state => selectStudent(state, studentId)?.label);

  return (
    <Inline gap={0}>
      <DiscButton
        role="checkbox"
        aria-checked={false}
        icon="ellipse-outline"
        variant="plain"
        label={t('home.tickOff', { title })}
        onPress={onTick}
      />
      <Press
        onPress={() =>
          navigation.navigate('NoticeDetail', { noticeId, studentId })
        }
        style={styles.words}
      >
        <Inline wrap style={styles.line}>
          <AppText variant="row" numberOfLines={2}>
            {compact([child, title]).join(' · ')}
          </AppText>
          <NoticeMarks
            notice={{ withdrawn, edited: isCorrectedSinceKept(kept) }}
          />
        </Inline>
        {!withdrawn && preview !== '' && (
          <MarkedText
            text={preview}
            variant="meta"
            color="neutral"
            numberOfLines={2}
          />
        )}
        {remindAt !== null && (
          <Fact
            icon="alarm-outline"
            color="accent"
            text={formatUpdatedAt(remindAt, Date.now())}
          />
        )}
      </Press>
      <DiscButton
        icon={remindAt === null ? 'alarm-outline' : 'alarm'}
        variant="plain"
        label={t('home.remindOf', { title })}
        onPress={() => setSettingReminder(true)}
      />
      <ReminderSheet
        noticeId={noticeId}
        visible={isSettingReminder}
        onClose={() => setSettingReminder(false)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  words: {
    flex: 1,
    minHeight: SPACE.target,
    paddingVertical: 6,
    justifyContent: 'center',
  },
  line: { rowGap: 0 },
});
