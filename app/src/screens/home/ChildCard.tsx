import { FIRST_VERSION, type Student } from '@notice-board/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Press } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { DiscButton } from '../../components/common/DiscButton';
import { Inline, Rest } from '../../components/common/Inline';
import { Pill } from '../../components/common/Pill';
import { Surface } from '../../components/common/Surface';
import { RefusalNote } from '../../components/shared/RefusalNote';
import { UnavailableBoards } from '../../components/shared/UnavailableBoards';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectUnreadNotices } from '../../store/unread';
import { placeOf } from '../../utils/describe';
import { byNewestNotice } from '../../utils/followers';
import { LunchLine } from './LunchLine';
import { NewestNotice } from './NewestNotice';
import { NewYearPrompt } from './NewYearPrompt';

// From this many children on, each card keeps to a third of a phone's screen.
const CROWDED = 3;

interface ChildCardProps {
  student: Student;
  family: Student[];
}

export function ChildCard({ student, family }: ChildCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: studentId, label, subscriptions } = student;
  const unread = useAppSelector(
    state => selectUnreadNotices(state, subscriptions),
    shallowEqual,
  );
  const count = unread.length;
  // The notice that heads the card carries its own mark.
  const headingId = byNewestNotice(subscriptions)[0]?.newestNotice?.id;
  const corrected = unread.filter(
    ({ id, version }) => version > FIRST_VERSION && id !== headingId,
  );

  return (
    <Surface variant="large" style={styles.card}>
      <Press
        accessibilityHint={t('home.openNotices')}
        onPress={() => navigation.navigate('NoticeList', { studentId })}
        style={styles.main}
      >
        <Inline gap={10} style={styles.heading}>
          <Avatar name={label} place={family.indexOf(student)} />
          <Rest>
            <Inline wrap style={styles.name}>
              <AppText variant="card">{label}</AppText>
              {count > 0 && (
                <Pill solid label={t('common.unreadCount', { count })} />
              )}
              {corrected.length > 0 && (
                <Pill
                  tone="warning"
                  label={t('home.editedCount', { count: corrected.length })}
                />
              )}
            </Inline>
            <AppText variant="meta" color="secondary">
              {placeOf(student)}
            </AppText>
          </Rest>
        </Inline>
        <NewestNotice
          boards={subscriptions}
          isBrief={family.length >= CROWDED}
        />
      </Press>
      <DiscButton
        icon="create-outline"
        variant="plain"
        label={t('home.editStudent', { name: label })}
        onPress={() => navigation.navigate('StudentForm', { studentId })}
        style={styles.edit}
      />
      <RefusalNote subject={`child/${studentId}`} />
      <NewYearPrompt student={student} />
      <UnavailableBoards
        followers={subscriptions.map(board => ({ student, board }))}
      />
      <LunchLine student={student} family={family} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 16, paddingTop: 12, paddingBottom: 0 },
  main: { gap: 6 },
  heading: { paddingRight: 32 },
  name: { rowGap: 0 },
  edit: { position: 'absolute', top: 6, right: 6 },
});
