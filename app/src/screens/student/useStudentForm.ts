import { zodResolver } from '@hookform/resolvers/zod';
import {
  followsClass,
  schoolClassSchema,
  schoolSchema,
  schoolTypeSchema,
  studentLabelSchema,
  type Student,
} from '@notice-board/contract';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { v4 as randomUuid } from 'uuid';
import { z } from 'zod';
import { backend } from '../../sync/backend';
import type { ScreenProps } from '../../types/navigation';

const draftSchema = z
  .object({
    label: studentLabelSchema,
    type: schoolTypeSchema,
    school: schoolSchema
      .nullable()
      .refine((school): boolean => school !== null),
    schoolClass: schoolClassSchema.pick({ id: true, name: true }).nullable(),
  })
  .refine(
    ({ type, school, schoolClass }) =>
      !school || !followsClass(type) || schoolClass,
    { path: ['schoolClass'] },
  );

export type StudentDraft = z.infer<typeof draftSchema>;

export interface StudentFormState {
  draft: StudentDraft;
  errors: FieldErrors<StudentDraft>;
  change: (changes: Partial<StudentDraft>) => void;
  saving: { run: () => void; busy: boolean; error: unknown };
  deleting: { run: () => void; busy: boolean; error: unknown };
  leaving: { isAsking: boolean; confirm: () => void; cancel: () => void };
}

function draftOf(student: Student | undefined): StudentDraft {
  return {
    label: student?.label ?? '',
    type: student?.schoolType ?? 'elementary',
    school: student?.school ?? null,
    schoolClass: student?.classId
      ? { id: student.classId, name: student.className ?? '' }
      : null,
  };
}

export function useStudentForm(student: Student | undefined): StudentFormState {
  const navigation = useNavigation<ScreenProps<'StudentForm'>['navigation']>();
  // Made once, so that saving again after a lost answer adds no second student.
  const [id] = useState(() => student?.id ?? randomUuid());
  const { watch, setValue, trigger, handleSubmit, formState } = useForm({
    resolver: zodResolver(draftSchema),
    defaultValues: draftOf(student),
  });
  const { errors, isDirty, isSubmitted } = formState;
  const [save, saved] = backend.useSaveStudentMutation();
  const [remove, removed] = backend.useDeleteStudentMutation();
  const [wayOut, setWayOut] = useState<NavigationAction>();
  const isDone = saved.isSuccess || removed.isSuccess;

  usePreventRemove(isDirty && !isDone, ({ data }) => setWayOut(data.action));
  useEffect(() => {
    if (isDone) {
      navigation.popToTop();
    }
  }, [isDone, navigation]);

  return {
    draft: watch(),
    errors,
    change: changes => {
      Object.entries(changes).forEach(([name, value]) =>
        setValue(name as keyof StudentDraft, value, { shouldDirty: true }),
      );
      if (isSubmitted) {
        trigger();
      }
    },
    saving: {
      run: () =>
        handleSubmit(
          ({ label, school, schoolClass }) =>
            school &&
            save({ id, label, schoolId: school.id, classId: schoolClass?.id }),
        )(),
      busy: saved.isLoading,
      error: saved.error,
    },
    deleting: {
      run: () => remove(id),
      busy: removed.isLoading,
      error: removed.error,
    },
    leaving: {
      isAsking: wayOut !== undefined,
      confirm: () => wayOut && navigation.dispatch(wayOut),
      cancel: () => setWayOut(undefined),
    },
  };
}
