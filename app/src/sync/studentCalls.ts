import type { List, NewStudent, Student } from '@notice-board/contract';
import type { Outcome } from '../services/http';
import { callBackend } from './callBackend';
import { family } from '../store/family';
import { withFamilyLock } from './familyLock';
import { stateOf, type StoreAccess } from '../store/state';

export async function fetchStudents(
  access: StoreAccess,
): Promise<Outcome<null>> {
  const before = stateOf(access).family.students;
  const { data, error } = await callBackend<List<Student>>(
    { url: '/students' },
    access,
  );
  if (error) {
    return { error };
  }
  // An answer that a save, a switch or a deletion overtook would undo it.
  if (stateOf(access).family.students !== before) {
    return fetchStudents(access);
  }
  access.dispatch(
    family.actions.fetched({ students: data.items, at: Date.now() }),
  );
  return { data: null };
}

export function saveStudent(
  data: NewStudent,
  access: StoreAccess,
): Promise<Outcome<null>> {
  const isOnServer = (): boolean => {
    const { students, unrestoredIds } = stateOf(access).family;
    return (
      students.some(({ id }) => id === data.id) &&
      !unrestoredIds.includes(data.id)
    );
  };
  const save = (): Promise<Outcome<Student>> =>
    callBackend(
      isOnServer()
        ? { url: `/students/${data.id}`, method: 'PUT', data }
        : { url: '/students', method: 'POST', data },
      access,
    );
  return withFamilyLock(async () => {
    const wasOnServer = isOnServer();
    let outcome = await save();
    // The edit itself may have learnt that the server forgot the device.
    if (outcome.error?.code === 'not_found' && wasOnServer && !isOnServer()) {
      outcome = await save();
    }
    if (outcome.error) {
      return { error: outcome.error };
    }
    access.dispatch(family.actions.saved(outcome.data));
    return { data: null };
  });
}

export function deleteStudent(
  id: string,
  access: StoreAccess,
): Promise<Outcome<null>> {
  return withFamilyLock(async () => {
    const { error } = await callBackend(
      { url: `/students/${id}`, method: 'DELETE' },
      access,
    );
    if (error && error.code !== 'not_found') {
      return { error };
    }
    access.dispatch(family.actions.deleted(id));
    return { data: null };
  });
}
