import type { Student } from '@notice-board/contract';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Callout } from '../../components/common/Callout';
import type { Action } from '../../components/common/TextAction';
import { useTranslation } from '../../i18n';
import type { FormStart } from '../../types/navigation';
import { useNewYear } from './useNewYear';

/** From March, asks for the child's new class or school. */
export function NewYearPrompt({
  student,
}: {
  student: Student;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { step, grade, dismiss } = useNewYear(student);
  if (!step) {
    return null;
  }
  const open = (label: string, start: FormStart): Action => ({
    label,
    onPress: () =>
      navigation.navigate('StudentForm', { studentId: student.id, start }),
  });
  const pickClass = grade
    ? t(grade.course ? 'home.newYearCourse' : 'home.newYearGrade', { ...grade })
    : t('home.newYearClass');
  return (
    <Callout
      tone={step === 'notOpen' ? 'neutral' : 'accent'}
      icon={step === 'notOpen' ? 'hourglass-outline' : 'sparkles'}
      title={t(`home.newYear.${step}.title`)}
      message={t(`home.newYear.${step}.message`)}
      action={compact([
        step === 'open' && open(pickClass, 'class'),
        step === 'newGrade' && open(t('home.pickGrade'), 'boards'),
        step === 'graduated' && open(t('home.pickMiddle'), 'nextSchool'),
        student.schoolType === 'kindergarten' &&
          open(t('home.pickElementary'), 'nextSchool'),
      ])}
      onDismiss={dismiss}
    />
  );
}
