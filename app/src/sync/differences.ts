import {
  zoneName,
  type DeviceRegistration,
  type Home,
  type Student,
} from '@notice-board/contract';
import { isEqual, pick, sortBy, xor } from 'es-toolkit';
import { Platform } from 'react-native';
import { getTimeZone } from 'react-native-localize';
import { currentLocale } from '../i18n';
import { BACKEND_CALLS } from '../services/endpoints';
import type { Call } from '../services/http';
import {
  alertsOf,
  extraBoardIdsOf,
  isSamePlace,
  placementOf,
  type Child,
} from '../store/child';
import { selectQuietTimes } from '../store/selectors';
import type { ServerCopy, Subject } from '../store/serverCopy';
import { quietTimesOf } from '../store/settings';
import type { State } from '../store/state';

export interface Difference {
  subject: Subject;
  /** Makes the server's copy right. Making it twice does no harm. */
  call: Call;
  isAbsent?: boolean;
}

export function registrationOf(state: State): DeviceRegistration {
  return {
    id: state.device.id,
    platform: Platform.OS as DeviceRegistration['platform'],
    pushToken: state.settings.pushToken ?? null,
    locale: currentLocale(),
  };
}

/** Whether the copy lacks any of the chosen values. Fields that only the server knows do not count. */
function lacks<Chosen extends object>(copy: Chosen, chosen: Chosen): boolean {
  return !isEqual(pick(copy, Object.keys(chosen) as (keyof Chosen)[]), chosen);
}

function deviceDifferences(state: State, copy: Home['device']): Difference[] {
  const registration = registrationOf(state);
  const hours = {
    ...quietTimesOf(selectQuietTimes(state)),
    timeZone: zoneName(getTimeZone()),
  };
  const found: Difference[] = [];
  if (lacks(copy.quietHours, hours)) {
    found.push({
      subject: 'quietHours',
      call: BACKEND_CALLS.quietHours(hours),
    });
  }
  if (lacks(copy, pick(registration, ['pushToken', 'locale']))) {
    found.push({
      subject: 'registration',
      call: BACKEND_CALLS.register(registration),
    });
  }
  return found;
}

function childCalls(
  child: Child,
  copy: Student | undefined,
  { inStepAt }: ServerCopy,
): Call[] {
  if (
    copy?.label !== child.label ||
    !isSamePlace(child, copy) ||
    xor(child.extraBoardIds, extraBoardIdsOf(copy)).length > 0
  ) {
    return [
      BACKEND_CALLS.addStudent({
        ...pick(child, [
          'id',
          'label',
          'extraBoardIds',
          'alerts',
          'followedAt',
        ]),
        ...placementOf(child),
        heardAt: inStepAt ? new Date(inStepAt).toISOString() : undefined,
      }),
    ];
  }
  return copy.subscriptions.flatMap(board => {
    const chosen = alertsOf(child.alerts[board.kind] ?? board);
    return lacks(board, chosen) ? BACKEND_CALLS.alerts(board.id, chosen) : [];
  });
}

/** Where the server's copy is not what the parent chose. Deletions come before saves, since they free slots. */
export function differences(state: State, copy: Home): Difference[] {
  const { children, deletedIds } = state.family;
  return [
    ...deviceDifferences(state, copy.device),
    ...copy.items
      .filter(({ id }) => deletedIds.includes(id))
      .map(({ id }): Difference => ({
        subject: `child/${id}`,
        call: BACKEND_CALLS.deleteStudent(id),
      })),
    ...sortBy(Object.values(children), ['position']).flatMap(child => {
      const student = copy.items.find(({ id }) => id === child.id);
      return childCalls(child, student, state.serverCopy).map(
        (call): Difference => ({
          subject: `child/${child.id}`,
          call,
          isAbsent: !student,
        }),
      );
    }),
  ];
}
