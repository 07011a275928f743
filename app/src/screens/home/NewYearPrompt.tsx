import type { Student } from '@notice-board/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Callout } from '../../components/common/Callout';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { expectedGrade, yearsBehind } from '../../utils/schoolYear';

const LAST_ELEMENTARY_GRADE = 6;

/** From March, asks for the child's new class. */
export function NewYearPrompt({
  student,
}: {
  student: Student;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  if (yearsBehind(student, today) === 0) {
    return null;
  }
  // A special school's grades start again with each course, so only an elementary school's are named.
  const grade =
    student.schoolType === 'elementary' ? expectedGrade(student, today) : null;
  const hasGraduated = grade !== null && grade > LAST_ELEMENTARY_GRADE;
  const pickClass = grade
    ? t('home.newYearGrade', { grade })
    : t('home.newYearClass');
  return (
    <Callout
      tone="accent"
      icon="sparkles"
      title={t('home.newYearTitle')}
      message={t(
        hasGraduated ? 'home.newSchoolMessage' : 'home.newYearMessage',
      )}
      action={{
        label: hasGraduated ? t('home.newSchool') : pickClass,
        onPress: () =>
          navigation.navigate('StudentForm', {
            studentId: student.id,
            newSchoolYear: !hasGraduated,
          }),
      }}
    />
  );
}
