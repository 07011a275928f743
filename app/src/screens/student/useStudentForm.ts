import type { Student } from '@notice-board/contract';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useToday } from '../../hooks/useToday';
import { useAppDispatch, useAppSelector } from '../../store';
import { family } from '../../store/family';
import { selectStudent } from '../../store/selectors';
import type { AppRoutes, ScreenProps } from '../../types/navigation';
import { draftOf } from './draft';
import { useDraftFields, type DraftFields } from './useDraftFields';
import { useSaving, type Saving } from './useSaving';

interface Question {
  isAsking: boolean;
  confirm: () => void;
  cancel: () => void;
}

interface StudentFormState {
  student: Student | undefined;
  fields: DraftFields;
  saving: Saving;
  deleting: Question & { ask: () => void };
  leaving: Question;
}

export function useStudentForm(
  params: AppRoutes['StudentForm'],
): StudentFormState {
  const navigation = useNavigation<ScreenProps<'StudentForm'>['navigation']>();
  const dispatch = useAppDispatch();
  // As it was on entering, so that the screen does not change under a deletion.
  const [student] = useState(
    useAppSelector(state => selectStudent(state, params?.studentId)),
  );
  const { control, trigger, handleSubmit, formState } = useForm({
    defaultValues: draftOf(student, params?.start === 'nextSchool', useToday()),
  });
  const { isDirty, isSubmitted, dirtyFields } = formState;
  const fields = useDraftFields(control, student);
  const saving = useSaving({
    student,
    fields,
    handleSubmit,
    sawBoards:
      !student || params?.start === 'boards' || Boolean(dirtyFields.extraKinds),
  });
  const [deletion, setDeletion] = useState<'asked' | 'done'>();
  const [wayOut, setWayOut] = useState<NavigationAction>();

  // An error goes when its cause does, which may lie in another field or in the school's answer.
  const causes = JSON.stringify([
    useWatch({ control }),
    fields.offer.classless,
    fields.boards,
  ]);
  const reconsider = useEffectEvent(() => {
    saving.clearError();
    if (isSubmitted) {
      trigger();
    }
  });
  useEffect(() => reconsider(), [causes]);

  const isDone = saving.isSaved || deletion === 'done';
  usePreventRemove((isDirty || saving.isSent) && !isDone, ({ data }) =>
    setWayOut(saving.isSent ? undefined : data.action),
  );
  useEffect(() => {
    if (isDone) {
      navigation.popToTop();
    }
  }, [isDone, navigation]);

  return {
    student,
    fields,
    saving,
    deleting: {
      isAsking: deletion === 'asked',
      ask: () => setDeletion('asked'),
      confirm: () => {
        if (student) {
          dispatch(family.actions.deleted(student.id));
        }
        setDeletion('done');
      },
      cancel: () => setDeletion(undefined),
    },
    leaving: {
      isAsking: wayOut !== undefined && !saving.isSent && !isDone,
      confirm: () => wayOut && navigation.dispatch(wayOut),
      cancel: () => setWayOut(undefined),
    },
  };
}
