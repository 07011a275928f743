import type { QuietHours, Student } from '@notice-board/contract';
import { pick } from 'es-toolkit';
import { getTimeZone } from 'react-native-localize';
import { oneAtATime } from '../utils/oneAtATime';
import { callBackend, register, registrationOf } from './callBackend';
import { family } from '../store/family';
import { withFamilyLock } from './familyLock';
import { selectStudent } from '../store/selectors';
import { settings } from '../store/settings';
import { stateOf, type State, type StoreAccess } from '../store/state';

const quietHoursOf = (state: State): QuietHours => ({
  ...state.settings.quiet,
  timeZone: getTimeZone(),
});

export function selectQuietHoursUnsent(state: State): boolean {
  return JSON.stringify(quietHoursOf(state)) !== state.settings.sentQuietHours;
}

const inSettingsTurn = oneAtATime();

/** Tells the server of the quiet hours, zone, language and token, where they changed on the phone. */
export function sendSettings(access: StoreAccess): Promise<void> {
  return inSettingsTurn(async () => {
    const state = stateOf(access);
    const registrationChanged =
      JSON.stringify(registrationOf(state)) !== state.settings.sentRegistration;
    if (registrationChanged || selectQuietHoursUnsent(state)) {
      // This call comes first, since registering would hide that the server had forgotten the device.
      const data = quietHoursOf(state);
      const { error } = await callBackend(
        { url: '/devices/me/quiet-hours', method: 'PUT', data },
        access,
      );
      access.dispatch(
        settings.actions.changed({
          sentQuietHours: error ? undefined : JSON.stringify(data),
        }),
      );
      if (!error && registrationChanged) {
        await register(access);
      }
    }
  });
}

async function restore(studentId: string, access: StoreAccess): Promise<void> {
  const state = stateOf(access);
  const student = selectStudent(state, studentId);
  if (!student || !state.family.unrestoredIds.includes(studentId)) {
    return;
  }
  const { data: saved, error } = await callBackend<Student>(
    {
      url: '/students',
      method: 'POST',
      data: pick(student, ['id', 'label', 'schoolId', 'classId']),
    },
    access,
  );
  if (error) {
    if (!error.offline && error.code !== 'rate_limited') {
      access.dispatch(
        family.actions.restoreRefused({
          id: student.id,
          reason: error.reason ?? 'removed',
        }),
      );
    }
    return;
  }
  const muted = saved.subscriptions.filter(({ kind }) =>
    student.subscriptions.some(
      before => before.kind === kind && !before.pushEnabled,
    ),
  );
  const mutings = await Promise.all(
    muted.map(({ id }) =>
      callBackend(
        {
          url: `/subscriptions/${id}`,
          method: 'PATCH',
          data: { pushEnabled: false },
        },
        access,
      ),
    ),
  );
  if (mutings.every(outcome => !outcome.error)) {
    access.dispatch(family.actions.saved(saved));
  }
}

/** Saves again the students that the server has forgotten. Tells whether there were any. */
export async function restoreStudents(access: StoreAccess): Promise<boolean> {
  const { unrestoredIds } = stateOf(access).family;
  for (const id of unrestoredIds) {
    await withFamilyLock(() => restore(id, access));
  }
  return unrestoredIds.length > 0;
}
