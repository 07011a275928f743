import {
  addDays,
  LIMITS,
  SECOND,
  type AlertChoice,
  type DeviceRegistration,
  type List,
  type NewStudent,
  type NoticeQuery,
  type Push,
  type PushSync,
  type QuietHours,
  type SchoolQuery,
  type SeoulDate,
  type TimelineQuery,
} from '@notice-board/contract';
import { asEventStream } from './eventStream';
import { SLOW_CALL, type Call } from './http';

/** An id stays one segment, whatever it holds. */
const path = (parts: TemplateStringsArray, ...ids: string[]): string =>
  String.raw(parts, ...ids.map(encodeURIComponent));

const PAGE = { limit: LIMITS.noticePageSize };

/** Every call that the app makes. */
export const BACKEND_CALLS = {
  register: (data: DeviceRegistration) => ({
    method: 'POST',
    url: '/devices',
    data,
  }),
  eraseDevice: () => ({ method: 'DELETE', url: '/devices/me' }),
  quietHours: (data: QuietHours) => ({
    method: 'PUT',
    url: '/devices/me/quiet-hours',
    data,
  }),

  home: () => ({ url: '/students' }),
  addStudent: (data: NewStudent) => ({
    method: 'POST',
    url: '/students',
    data,
  }),
  editStudent: (data: NewStudent) => ({
    method: 'PUT',
    url: path`/students/${data.id}`,
    data,
  }),
  deleteStudent: (id: string) => ({
    method: 'DELETE',
    url: path`/students/${id}`,
  }),
  alerts: (subscriptionId: string, data: AlertChoice) => ({
    method: 'PATCH',
    url: path`/subscriptions/${subscriptionId}`,
    data,
  }),

  schools: (params: SchoolQuery) => ({ url: '/schools', params }),
  classes: (schoolId: string) => ({ url: path`/schools/${schoolId}/classes` }),
  schoolBoards: (schoolId: string) => ({
    url: path`/schools/${schoolId}/boards`,
  }),
  meals: (schoolId: string, sunday: SeoulDate) => ({
    url: path`/schools/${schoolId}/meals`,
    params: { from: sunday, to: addDays(sunday, 6) },
    failsAlone: true,
  }),

  pollBoards: () => ({ method: 'POST', url: '/boards/refresh', data: {} }),
  boardNotices: (boardId: string, params?: Partial<NoticeQuery>) => ({
    url: path`/boards/${boardId}/notices`,
    params: { ...PAGE, ...params },
  }),
  timeline: (params?: Partial<TimelineQuery>) => ({
    url: '/timeline',
    params: { ...PAGE, ...params },
  }),
  notice: (id: string, wait?: number) => ({
    url: path`/notices/${id}`,
    params: { wait },
  }),
  attachment: (id: string) => ({
    url: path`/attachments/${id}`,
    failsAlone: true,
  }),

  pushSync: (ack: PushSync['ack']) => ({
    method: 'POST',
    url: '/push/sync',
    data: { ack, wait: 0 },
    failsAlone: true,
  }),
  // A held request is cut off for many reasons that are no outage.
  pushStream: (data: PushSync, onEvents: (soFar: List<Push>[]) => void) => ({
    method: 'POST',
    url: '/push/stream',
    data,
    ...asEventStream(onEvents),
    timeout: data.wait * SECOND + SLOW_CALL,
    failsAlone: true,
  }),
} satisfies Record<string, (...args: never[]) => Call>;
