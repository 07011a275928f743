import {
  pushPayloadSchema,
  type Push,
  type PushPayload,
} from '@notice-board/contract';
import { differenceBy, uniqBy } from 'es-toolkit';
import { notifier } from './notifier';
import { entriesThatFit } from './trayPlan';

type Target = PushPayload['data'];
type Shown = Awaited<ReturnType<typeof notifier.listShown>>;

const groupIdOf = (studentId: unknown): string => `group-${studentId}`;

/** A reminder is for a notice that was read, and stays until that is ticked off. */
async function listAlerts(): Promise<Shown> {
  return (await notifier.listShown()).filter(({ data }) => !data?.reminderId);
}

function noticesAmong(shown: Shown): (Target & { id: string })[] {
  return shown.flatMap(({ id, data }) => {
    const target = pushPayloadSchema.shape.data.safeParse(data).data;
    return target ? [{ id, ...target }] : [];
  });
}

/** Removes the other notifications of students, and the groups that this leaves empty. */
function keepOnly(
  shown: Shown,
  kept: { id: string; studentId: string }[],
): Promise<void> {
  const keptIds = new Set(
    kept.flatMap(({ id, studentId }) => [id, groupIdOf(studentId)]),
  );
  return notifier.remove(
    shown
      .filter(({ id, data }) => data?.studentId && !keptIds.has(id))
      .map(({ id }) => id),
  );
}

/** Shows pushes, given oldest first, grouped by student. Only the newest makes a sound, and none that the tray has. */
export async function addToTray(
  pushes: Push[],
  { aloud }: { aloud: boolean },
): Promise<void> {
  const shown = await listAlerts();
  const entries = [
    ...noticesAmong(shown),
    ...pushes.map(({ id, data }) => ({ id, ...data })),
  ];
  const fitting = entriesThatFit(entries);
  await keepOnly(
    shown,
    entries.filter(({ id }) => fitting.has(id)),
  );
  const added = pushes.filter(({ id }) => fitting.has(id));
  const unseen = differenceBy(added, shown, ({ id }) => id);
  for (const push of unseen) {
    await notifier.show(push, { aloud: aloud && push === unseen.at(-1) });
  }
  for (const newest of uniqBy(added.reverse(), push => push.data.studentId)) {
    await notifier.showGroup(groupIdOf(newest.data.studentId), newest);
  }
}

export async function tidyTray(
  isWanted: (target: Target) => boolean,
): Promise<void> {
  const shown = await listAlerts();
  await keepOnly(shown, noticesAmong(shown).filter(isWanted));
}
