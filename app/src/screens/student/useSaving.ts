import {
  schoolYearAt,
  type NewStudent,
  type Student,
} from '@notice-board/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormHandleSubmit } from 'react-hook-form';
import { v4 as randomUuid } from 'uuid';
import { OFFERS } from '../../constants/offers';
import { failureOf } from '../../services/http';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectIsWaitingInLine } from '../../store/selectors';
import { settings } from '../../store/settings';
import { backend } from '../../sync/backend';
import type { StudentDraft } from './draft';
import { shareMutedWords } from './shareMutedWords';
import type { DraftFields } from './useDraftFields';

export interface Saving {
  run: () => void;
  busy: boolean;
  /** The save has left the phone, so the form stays until it is answered. */
  isSent: boolean;
  isSaved: boolean;
  /** Set while our own server has others to serve first. */
  line: 'waiting' | 'leaving' | undefined;
  stopWaiting: () => void;
  error: unknown;
  clearError: () => void;
}

interface SavedForm {
  student: Student | undefined;
  fields: DraftFields;
  handleSubmit: UseFormHandleSubmit<StudentDraft>;
  /** Home need not offer the school-wide boards after this save. */
  sawBoards: boolean;
}

function choicesOf(
  { label, schoolClass, grade, extraKinds }: StudentDraft,
  { isClassless, boards }: DraftFields,
): Omit<NewStudent, 'id' | 'schoolId'> {
  const ownGrade = isClassless ? grade : null;
  return {
    label: label.trim(),
    classId: schoolClass?.id,
    schoolYear: ownGrade
      ? schoolYearAt(Date.now())
      : (schoolClass?.schoolYear ?? undefined),
    grade: ownGrade ?? undefined,
    extraBoardIds: boards?.flatMap(board =>
      extraKinds.includes(board.kind) ? board.id : [],
    ),
  };
}

export function useSaving({
  student,
  fields,
  handleSubmit,
  sawBoards,
}: SavedForm): Saving {
  const dispatch = useAppDispatch();
  // Made once, so that saving again after a lost answer adds no second student.
  const [id] = useState(() => student?.id ?? randomUuid());
  const [save, saved] = backend.useSaveStudentMutation();
  const [isHeld, setHeld] = useState(false);
  const [patience, setPatience] = useState<AbortController>();
  const listing = fields.offer.boards;

  async function send(draft: StudentDraft): Promise<void> {
    const { school, schoolClass, grade } = draft;
    // A quick parent would otherwise save before 가정통신문 is there to start on.
    const needsBoards =
      listing.isLoading &&
      (school?.id !== student?.schoolId ||
        (schoolClass?.grade ?? grade) !== student?.grade);
    const waiting = new AbortController();
    setPatience(waiting);
    setHeld(needsBoards);
    if (!school || needsBoards) {
      return;
    }
    const { error } = await save({
      ...choicesOf(draft, fields),
      id,
      schoolId: school.id,
      leavesLine: waiting.signal,
    });
    if (!error) {
      shareMutedWords(id);
    }
    if (!error && fields.boards && sawBoards) {
      dispatch(settings.actions.offerDismissed(OFFERS.schoolBoards(id)));
    }
  }
  const submit = handleSubmit(send, () => setHeld(false));
  const resume = useEffectEvent(() => submit());
  useEffect(() => {
    if (isHeld && !listing.isLoading) {
      resume();
    }
  }, [isHeld, listing.isLoading]);

  const isInLine =
    useAppSelector(state => selectIsWaitingInLine(state, 'saveStudent')) ||
    (isHeld && listing.isInLine);
  const place = patience ? 'waiting' : 'leaving';
  return {
    run: () => submit(),
    busy: isHeld || saved.isLoading,
    isSent: saved.isLoading,
    isSaved: saved.isSuccess,
    line: isInLine ? place : undefined,
    stopWaiting: () => {
      patience?.abort();
      setPatience(undefined);
      setHeld(false);
    },
    error: failureOf(saved.error)?.code === 'queued' ? undefined : saved.error,
    clearError: () => saved.isError && saved.reset(),
  };
}
