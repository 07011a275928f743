import {
  followsClass,
  schoolTypeSchema,
  type Student,
} from '@notice-board/contract';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Callout } from '../../components/common/Callout';
import { Chips } from '../../components/common/Chips';
import { Labelled } from '../../components/common/Labelled';
import { PickerBox } from '../../components/common/PickerBox';
import { TitledCard } from '../../components/common/TitledCard';
import { Sheet } from '../../components/modals/Sheet';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import type { FormStart } from '../../types/navigation';
import { expectedGrade } from '../../utils/schoolYear';
import { ClassChoice } from './ClassChoice';
import { ClasslessNote } from './ClasslessNote';
import { CheckedField } from './CheckedField';
import { SchoolSearch } from './SchoolSearch';
import type { DraftFields } from './useDraftFields';

interface SchoolFieldsProps {
  fields: DraftFields;
  student: Student | undefined;
  start: FormStart | undefined;
  disabled: boolean;
}

export function SchoolFields({
  fields,
  student,
  start,
  disabled,
}: SchoolFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { offer } = fields;
  const type = fields.type.field.value;
  const school = fields.school.field.value;
  const schoolClass = fields.schoolClass.field.value;
  // One sheet serves both steps, since iOS cannot present a modal while another is closing.
  const [step, setStep] = useState<'school' | 'class'>(
    start === 'class' ? 'class' : 'school',
  );
  const [isOpen, setOpen] = useState(
    Boolean(student) && (start === 'class' || start === 'nextSchool'),
  );
  const hasNoClasses = offer.classless === 'unreadable' && !schoolClass;
  if (isOpen && step === 'class' && hasNoClasses) {
    setOpen(false);
  }
  const movesOn =
    student && schoolClass?.id === student.classId && !offer.classless;

  function open(next: typeof step): void {
    Keyboard.dismiss();
    setStep(next);
    setOpen(true);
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
          disabled={disabled}
          onSelect={fields.pickType}
        />
      </Labelled>
      <CheckedField
        of={fields.school}
        label={t('student.school')}
        error={t('student.schoolError')}
      >
        <PickerBox
          icon="search"
          label={t('student.school')}
          placeholder={t('student.findSchool')}
          value={school?.name}
          detail={school?.address}
          invalid={fields.school.fieldState.invalid}
          disabled={disabled}
          onPress={() => open('school')}
        />
      </CheckedField>
      {school && followsClass(type) && !hasNoClasses && (
        <CheckedField
          of={fields.schoolClass}
          label={t('student.gradeAndClass')}
          error={t('student.classError')}
        >
          <PickerBox
            icon="people-outline"
            label={t('student.gradeAndClass')}
            placeholder={t('student.pickClass')}
            value={schoolClass?.name}
            invalid={fields.schoolClass.fieldState.invalid}
            disabled={disabled}
            onPress={() => open('class')}
          />
        </CheckedField>
      )}
      {!isOpen && <ClasslessNote offer={offer} />}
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
        {step === 'school' ? (
          <SchoolSearch
            type={type}
            onPick={picked => {
              fields.pickSchool(picked);
              return followsClass(picked.type) ? open('class') : setOpen(false);
            }}
          />
        ) : (
          <ClassChoice
            offer={offer}
            selectedId={schoolClass?.id}
            suggestedGrade={movesOn ? expectedGrade(student, today) : null}
            onPick={picked => {
              fields.schoolClass.field.onChange(picked);
              setOpen(false);
            }}
          />
        )}
      </Sheet>
    </TitledCard>
  );
}
