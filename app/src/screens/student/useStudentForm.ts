import { schoolYearAt, type Student } from '@notice-board/contract';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { v4 as randomUuid } from 'uuid';
import { OFFERS } from '../../constants/offers';
import { useToday } from '../../hooks/useToday';
import { useAppDispatch, useAppSelector } from '../../store';
import { family } from '../../store/family';
import { selectIsWaitingInLine, selectStudent } from '../../store/selectors';
import { settings } from '../../store/settings';
import { backend } from '../../sync/backend';
import type { AppRoutes, ScreenProps } from '../../types/navigation';
import { draftOf, type StudentDraft } from './draft';
import { shareMutedWords } from './shareMutedWords';
import { useDraftFields, type DraftFields } from './useDraftFields';

interface Question {
  isAsking: boolean;
  confirm: () => void;
  cancel: () => void;
}

export interface StudentFormState {
  student: Student | undefined;
  fields: DraftFields;
  saving: { run: () => void; busy: boolean; isInLine: boolean; error: unknown };
  /** The save has left the phone, and can no longer be called off. */
  isCommitted: boolean;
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
  // Made once, so that saving again after a lost answer adds no second student.
  const [id] = useState(() => student?.id ?? randomUuid());
  const { control, trigger, handleSubmit, formState } = useForm({
    defaultValues: draftOf(student, params?.start === 'nextSchool', useToday()),
  });
  const { isDirty, isSubmitted, dirtyFields } = formState;
  const fields = useDraftFields(control, student);
  const { offer, boards } = fields;
  const [save, saved] = backend.useSaveStudentMutation();
  const [isHeld, setHeld] = useState(false);
  const [deletion, setDeletion] = useState<'asked' | 'done'>();
  const [wayOut, setWayOut] = useState<NavigationAction>();

  async function send(draft: StudentDraft): Promise<void> {
    const { label, school, schoolClass, grade, extraKinds } = draft;
    // A quick parent would otherwise save before 가정통신문 is there to start on.
    const needsBoards =
      offer.boards.isLoading &&
      (school?.id !== student?.schoolId ||
        (schoolClass?.grade ?? grade) !== student?.grade);
    setHeld(needsBoards);
    if (school && !needsBoards) {
      const ownGrade = fields.isClassless ? grade : null;
      const { error } = await save({
        id,
        label: label.trim(),
        schoolId: school.id,
        classId: schoolClass?.id,
        schoolYear: ownGrade
          ? schoolYearAt(Date.now())
          : (schoolClass?.schoolYear ?? undefined),
        grade: ownGrade ?? undefined,
        extraBoardIds: boards?.flatMap(board =>
          extraKinds.includes(board.kind) ? board.id : [],
        ),
      });
      if (!error) {
        shareMutedWords(id);
      }
      const sawBoards =
        !student || params?.start === 'boards' || dirtyFields.extraKinds;
      if (!error && boards && sawBoards) {
        dispatch(settings.actions.offerDismissed(OFFERS.schoolBoards(id)));
      }
    }
  }
  const submit = handleSubmit(send, () => setHeld(false));
  const resume = useEffectEvent(() => submit());
  useEffect(() => {
    if (isHeld && !offer.boards.isLoading) {
      resume();
    }
  }, [isHeld, offer.boards.isLoading]);

  // An error goes when its cause does, which may lie in another field or in the school's answer.
  const causes = JSON.stringify([
    useWatch({ control }),
    offer.classless,
    boards,
  ]);
  const reconsider = useEffectEvent(() => {
    if (saved.isError) {
      saved.reset();
    }
    if (isSubmitted) {
      trigger();
    }
  });
  useEffect(() => reconsider(), [causes]);

  const isDone = saved.isSuccess || deletion === 'done';
  usePreventRemove((isDirty || saved.isLoading) && !isDone, ({ data }) =>
    setWayOut(saved.isLoading ? undefined : data.action),
  );
  useEffect(() => {
    if (isDone) {
      navigation.popToTop();
    }
  }, [isDone, navigation]);

  const isSaveInLine = useAppSelector(state =>
    selectIsWaitingInLine(state, 'saveStudent'),
  );
  return {
    student,
    fields,
    saving: {
      run: () => submit(),
      busy: isHeld || saved.isLoading,
      isInLine: isSaveInLine || (isHeld && offer.boards.isInLine),
      error: saved.error,
    },
    isCommitted: saved.isLoading,
    deleting: {
      isAsking: deletion === 'asked',
      ask: () => setDeletion('asked'),
      confirm: () => {
        dispatch(family.actions.deleted(id));
        setDeletion('done');
      },
      cancel: () => setDeletion(undefined),
    },
    leaving: {
      isAsking: wayOut !== undefined && !saved.isLoading && !isDone,
      confirm: () => wayOut && navigation.dispatch(wayOut),
      cancel: () => setWayOut(undefined),
    },
  };
}
