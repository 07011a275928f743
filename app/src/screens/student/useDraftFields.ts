import {
  followsClass,
  studentLabelSchema,
  type School,
  type SchoolBoard,
  type SchoolType,
  type Student,
} from '@notice-board/contract';
import { useRef } from 'react';
import {
  useController,
  type Control,
  type UseControllerReturn,
} from 'react-hook-form';
import { boardsFor, type StudentDraft } from './draft';
import { useSchoolOffer, type SchoolOffer } from './useSchoolOffer';

export type DraftFields = {
  [Name in keyof StudentDraft]: UseControllerReturn<StudentDraft, Name>;
} & {
  offer: SchoolOffer;
  /** The child would be saved with school-wide boards alone. */
  isClassless: boolean;
  /** The school-wide boards that this child can follow. */
  boards: SchoolBoard[] | undefined;
  pickType: (type: SchoolType) => void;
  pickSchool: (school: School) => void;
};

/** A board that the school's menu has lost stays on offer to a child who follows it, or a save would drop it unasked. */
function followedBoards(student: Student): SchoolBoard[] {
  return student.subscriptions.flatMap(({ boardId: id, kind }) =>
    kind === 'classNotice'
      ? []
      : {
          id,
          kind,
          name: '',
          grade: kind === 'weeklyPlan' ? student.grade : null,
        },
  );
}

/** The form's fields and their rules, in the order in which the screen shows them. */
export function useDraftFields(
  control: Control<StudentDraft>,
  student: Student | undefined,
): DraftFields {
  const label = useController({
    control,
    name: 'label',
    rules: { validate: text => studentLabelSchema.safeParse(text).success },
  });
  const type = useController({ control, name: 'type' });
  const school = useController({
    control,
    name: 'school',
    rules: { required: true },
  });
  const picked = school.field.value;
  const offer = useSchoolOffer(picked);
  const hasClasses = picked !== null && followsClass(picked.type);
  const mayLackClass =
    offer.classless !== undefined ||
    (student?.classId === null && student.schoolId === picked?.id);
  const schoolClass = useController({
    control,
    name: 'schoolClass',
    rules: {
      validate: value => value !== null || !hasClasses || mayLackClass,
    },
  });
  const grade = useController({ control, name: 'grade' });
  const boards =
    offer.boards.items &&
    boardsFor(
      { schoolClass: schoolClass.field.value, grade: grade.field.value },
      [
        ...offer.boards.items,
        ...(student && student.schoolId === picked?.id
          ? followedBoards(student)
          : []),
      ],
    );
  const isClassless = hasClasses && mayLackClass && !schoolClass.field.value;
  const extraKinds = useController({
    control,
    name: 'extraKinds',
    rules: {
      validate: kinds =>
        !isClassless ||
        (boards?.some(({ kind }) => kinds.includes(kind)) ??
          (offer.boards.isLoading || !offer.classless)),
    },
  });

  // What was picked under each type, so that a stray tap on another loses nothing.
  const places = useRef<
    Partial<Record<SchoolType, Pick<StudentDraft, 'school' | 'schoolClass'>>>
  >({});

  return {
    label,
    type,
    school,
    schoolClass,
    grade,
    extraKinds,
    offer,
    isClassless,
    boards,
    pickType: next => {
      places.current[type.field.value] = {
        school: picked,
        schoolClass: schoolClass.field.value,
      };
      type.field.onChange(next);
      school.field.onChange(places.current[next]?.school ?? null);
      schoolClass.field.onChange(places.current[next]?.schoolClass ?? null);
    },
    pickSchool: next => {
      type.field.onChange(next.type);
      school.field.onChange(next);
      if (next.id !== picked?.id) {
        schoolClass.field.onChange(null);
      }
    },
  };
}
