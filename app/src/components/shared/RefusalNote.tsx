import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectStudents } from '../../store/selectors';
import type { Subject } from '../../store/serverCopy';
import { Callout } from '../common/Callout';

/** Shows for as long as the server refuses a choice. */
export function RefusalNote({
  subject,
}: {
  subject: Subject;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const change = useAppSelector(state => state.serverCopy.unapplied[subject]);
  const student = useAppSelector(selectStudents).find(
    ({ id }) => subject === `child/${id}`,
  );
  if (!change?.refusal) {
    return null;
  }
  const name =
    student?.label ??
    t(subject === 'quietHours' ? 'settings.quietHours' : 'settings.title');
  return (
    <Callout
      tone="danger"
      icon="alert-circle"
      title={t(change.isAbsent ? 'settings.absent' : 'settings.refused', {
        name,
      })}
      message={change.refusal}
      action={
        student && {
          label: t('settings.checkStudent'),
          onPress: () =>
            navigation.navigate('StudentForm', { studentId: student.id }),
        }
      }
    />
  );
}
