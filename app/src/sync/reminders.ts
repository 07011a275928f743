import { i18n } from '../i18n';
import { notifier } from '../services/push/notifier';
import type { Reminder } from '../services/push/notifierTypes';
import { store } from '../store';
import { selectKeptNotices } from '../store/keptNotices';
import { selectStudent } from '../store/selectors';
import type { State } from '../store/state';
import { sharingNextRun } from '../utils/oneAtATime';

function selectReminders(state: State): Reminder[] {
  return selectKeptNotices(state).flatMap(({ notice, studentId, remindAt }) =>
    remindAt === null
      ? []
      : {
          // With its time, so that a moved reminder is a new one, whose tap counts again.
          id: `reminder/${notice.id}/${remindAt}`,
          at: remindAt,
          title: i18n.t('push.reminder', {
            name: selectStudent(state, studentId)?.label ?? '',
          }),
          body: notice.withdrawn
            ? i18n.t('push.withdrawnReminder', { title: notice.title })
            : notice.title,
          preview: notice.withdrawn ? '' : notice.preview,
          data: { noticeId: notice.id, studentId },
        },
  );
}

/** Makes the system's reminders those of the kept notices. One that is past may still be on its way, so it is left alone. */
export const matchReminders = sharingNextRun(async () => {
  const known = await notifier.listReminderIds();
  const wanted = selectReminders(store.getState());
  await Promise.all([
    ...known
      .filter(id => !wanted.some(reminder => reminder.id === id))
      .map(notifier.cancelReminder),
    ...wanted
      .filter(({ at }) => at > Date.now())
      .map(notifier.scheduleReminder),
  ]);
});
