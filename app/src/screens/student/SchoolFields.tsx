import {
  followsClass,
  schoolTypeSchema,
  type School,
  type SchoolClass,
} from '@notice-board/contract';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Callout } from '../../components/common/Callout';
import { Chips } from '../../components/common/Chips';
import { Labelled } from '../../components/common/Labelled';
import { PickerBox } from '../../components/common/PickerBox';
import { TitledCard } from '../../components/common/TitledCard';
import { Sheet } from '../../components/modals/Sheet';
import { useTranslation } from '../../i18n';
import { ClassChoice } from './ClassChoice';
import { SchoolSearch } from './SchoolSearch';
import type { StudentFormState } from './useStudentForm';

interface SchoolFieldsProps {
  form: StudentFormState;
  suggestedGrade: number | null;
  startsOnClass: boolean;
}

export function SchoolFields({
  form: { draft, errors, change },
  suggestedGrade,
  startsOnClass,
}: SchoolFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { type, school, schoolClass } = draft;
  // One sheet serves both steps, since iOS cannot present a modal while another is closing.
  const [step, setStep] = useState<'school' | 'class'>('class');
  const [isOpen, setOpen] = useState(startsOnClass);

  function open(next: typeof step): void {
    Keyboard.dismiss();
    setStep(next);
    setOpen(true);
  }

  function pickSchool(picked: School): void {
    change({
      school: picked,
      type: picked.type,
      schoolClass: picked.id === school?.id ? schoolClass : null,
    });
    if (followsClass(picked.type)) {
      open('class');
    } else {
      setOpen(false);
    }
  }

  function pickClass({ id, name }: SchoolClass): void {
    change({ schoolClass: { id, name } });
    setOpen(false);
  }

  return (
    <TitledCard icon="school-outline" title={t('student.whereSection')}>
      <Labelled label={t('student.schoolType')}>
        <Chips
          label={t('student.schoolType')}
          options={schoolTypeSchema.options.map(value => ({
            value,
            label: t(`student.type.${value}`),
          }))}
          selected={type}
          onSelect={next =>
            next !== type &&
            change({ type: next, school: null, schoolClass: null })
          }
        />
      </Labelled>
      <Labelled
        label={t('student.school')}
        error={errors.school && t('student.schoolError')}
      >
        <PickerBox
          icon="search"
          label={t('student.school')}
          placeholder={t('student.findSchool')}
          value={school?.name}
          detail={school?.address}
          invalid={Boolean(errors.school)}
          onPress={() => open('school')}
        />
      </Labelled>
      {school && followsClass(type) && (
        <Labelled
          label={t('student.gradeAndClass')}
          error={errors.schoolClass && t('student.classError')}
        >
          <PickerBox
            icon="people-outline"
            label={t('student.gradeAndClass')}
            placeholder={t('student.pickClass')}
            value={schoolClass?.name}
            invalid={Boolean(errors.schoolClass)}
            onPress={() => open('class')}
          />
        </Labelled>
      )}
      {!followsClass(type) && (
        <Callout
          title={t('student.schoolBoards')}
          message={t('student.schoolBoardsTip')}
        />
      )}
      <Sheet
        tall
        visible={isOpen}
        title={t(
          step === 'school' ? 'student.findSchool' : 'student.pickClass',
        )}
        onClose={() => setOpen(false)}
      >
        {step === 'school' && <SchoolSearch type={type} onPick={pickSchool} />}
        {step === 'class' && school && (
          <ClassChoice
            schoolId={school.id}
            selectedId={schoolClass?.id}
            suggestedGrade={suggestedGrade}
            onPick={pickClass}
          />
        )}
      </Sheet>
    </TitledCard>
  );
}
