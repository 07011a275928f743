import type { Student } from '@notice-board/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Press } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { DiscButton } from '../../components/common/DiscButton';
import { Inline, Rest } from '../../components/common/Inline';
import { Pill } from '../../components/common/Pill';
import { Surface } from '../../components/common/Surface';
import { UnavailableBoard } from '../../components/shared/UnavailableBoard';
import { SPACE } from '../../constants/theme';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectUnreadIds } from '../../store/selectors';
import { placeOf } from '../../utils/describe';
import { LunchLine } from './LunchLine';
import { NewestNotice } from './NewestNotice';
import { NewYearPrompt } from './NewYearPrompt';

interface ChildCardProps {
  student: Student;
  place: number;
}

export function ChildCard({ student, place }: ChildCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: studentId, label, subscriptions } = student;
  const count = useAppSelector(
    state => selectUnreadIds(state, subscriptions).length,
  );

  return (
    <Surface variant="large" style={styles.card}>
      <Press
        accessibilityHint={t('home.openNotices')}
        onPress={() => navigation.navigate('NoticeList', { studentId })}
        style={styles.main}
      >
        <Inline gap={SPACE.gap} style={styles.heading}>
          <Avatar name={label} place={place} />
          <Rest>
            <Inline wrap style={styles.name}>
              <AppText variant="card">{label}</AppText>
              {count > 0 && (
                <Pill solid label={t('common.unreadCount', { count })} />
              )}
            </Inline>
            <AppText variant="meta" color="secondary">
              {placeOf(student)}
            </AppText>
          </Rest>
        </Inline>
        <NewestNotice boards={subscriptions} />
      </Press>
      <DiscButton
        icon="create-outline"
        variant="plain"
        label={t('home.editStudent', { name: label })}
        onPress={() => navigation.navigate('StudentForm', { studentId })}
        style={styles.edit}
      />
      <NewYearPrompt student={student} />
      {subscriptions.map(board => (
        <UnavailableBoard key={board.id} board={board} />
      ))}
      <LunchLine student={student} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingBottom: 6 },
  main: { gap: 14 },
  heading: { paddingRight: 32 },
  name: { rowGap: 0 },
  edit: { position: 'absolute', top: 12, right: 8 },
});
