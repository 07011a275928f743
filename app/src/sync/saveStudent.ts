import type { NewStudent, Student } from '@notice-board/contract';
import { omit } from 'es-toolkit';
import { BACKEND_CALLS } from '../services/endpoints';
import type { Outcome } from '../services/http';
import { store } from '../store';
import type { Child } from '../store/child';
import { family } from '../store/family';
import { writeDurableState } from '../store/persistence';
import { selectHasUnsent } from '../store/selectors';
import { insist, type Asker } from './callBackend';
import type { Caller } from './caller';
import { withFamilyLock } from './familyLock';
import { syncFamily } from './syncFamily';

/** What the form does not ask: the switches, and since when the boards that stay were followed. */
function carriedOver(child: Child, form: NewStudent): Partial<NewStudent> {
  const { alerts, followedAt, extraBoardIds } = child;
  return form.schoolId === child.schoolId
    ? {
        alerts,
        extraBoardIds: form.extraBoardIds ?? extraBoardIds,
        followedAt:
          form.classId === child.classId
            ? followedAt
            : omit(followedAt, ['classNotice']),
      }
    : { alerts };
}

async function save(
  caller: Caller,
  form: NewStudent,
): Promise<Outcome<Student>> {
  const child = store.getState().family.children[form.id];
  if (!child) {
    return caller.send(BACKEND_CALLS.addStudent(form));
  }
  const whole = { ...form, ...carriedOver(child, form) };
  const outcome = await caller.send<Student>(BACKEND_CALLS.editStudent(whole));
  return outcome.error?.code === 'not_found'
    ? caller.send(BACKEND_CALLS.addStudent(whole))
    : outcome;
}

/** A form becomes the parent's choice only once the server, which judges the limits, has accepted it. */
export async function saveStudent(
  form: NewStudent,
  asker: Asker,
): Promise<Outcome<null>> {
  // A deleted child that the server still holds would count against the limits.
  if (selectHasUnsent(store.getState())) {
    await syncFamily();
  }
  const { error } = await insist(
    caller =>
      withFamilyLock(async () => {
        const outcome = await save(caller, form);
        if (outcome.data) {
          store.dispatch(family.actions.saved(outcome.data));
          await writeDurableState();
        }
        return outcome;
      }),
    asker,
  );
  // After a lost answer too, since the server may have taken the save.
  syncFamily();
  return error ? { error } : { data: null };
}
