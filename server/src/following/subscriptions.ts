import { randomUUID } from 'node:crypto';
import type { AlertChoice, NewStudent } from '@notice-board/contract';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { BoardRow } from '../db/tables/notices';
import { pollNow } from '../polling/poller';

function toColumns({ pushEnabled, mutedWords }: Partial<AlertChoice> = {}): {
  pushEnabled?: number;
  mutedWords?: string;
} {
  return {
    ...(pushEnabled !== undefined && { pushEnabled: Number(pushEnabled) }),
    ...(mutedWords && { mutedWords: JSON.stringify(mutedWords) }),
  };
}

/** Has the student follow just these boards. Its switches and muted words carry over by kind. */
export async function subscribe(
  trx: Db,
  { clock }: Context,
  deviceKey: number,
  { id: studentId, grade = null, alerts, followedAt }: NewStudent,
  boards: BoardRow[],
): Promise<void> {
  const now = clock.now();
  const before = await trx
    .selectFrom('subscriptions')
    .innerJoin('boards', 'boards.id', 'subscriptions.boardId')
    .select(['boardId', 'kind', 'pushEnabled', 'mutedWords'])
    .where('deviceKey', '=', deviceKey)
    .where('studentId', '=', studentId)
    .execute();
  await trx
    .deleteFrom('subscriptions')
    .where('deviceKey', '=', deviceKey)
    .where('studentId', '=', studentId)
    .where(
      'boardId',
      'not in',
      boards.map(board => board.id),
    )
    .execute();
  for (const { id: boardId, boardKey, kind } of boards) {
    const earlier =
      before.find(row => row.boardId === boardId) ??
      before.find(row => row.kind === kind);
    const choices = {
      pushEnabled: earlier?.pushEnabled ?? 1,
      mutedWords: earlier?.mutedWords ?? '[]',
      ...toColumns(alerts?.[kind]),
      // A board of one grade needs no filter.
      onlyGrade:
        kind === 'weeklyPlan' && !/weeklyPlan\/\d$/.test(boardKey)
          ? grade
          : null,
    };
    const since = followedAt?.[kind];
    await trx
      .insertInto('subscriptions')
      .values({
        id: randomUUID(),
        deviceKey,
        studentId,
        boardId,
        followedAt: since ? Math.min(Date.parse(since), now) : now,
        savedAt: now,
        ...choices,
      })
      .onConflict(conflict =>
        conflict
          .columns(['deviceKey', 'boardId', 'studentId'])
          .doUpdateSet(choices),
      )
      .execute();
  }
}

export async function setAlertChoice(
  context: Context,
  deviceKey: number,
  subscriptionId: string,
  choice: Partial<AlertChoice>,
): Promise<void> {
  const { db, signals } = context;
  if (choice.pushEnabled) {
    // A post that was made while the board was off must be stored before it is on again.
    const switchedOff = await db
      .selectFrom('subscriptions')
      .select('boardId')
      .where('deviceKey', '=', deviceKey)
      .where('id', '=', subscriptionId)
      .where('pushEnabled', '=', 0)
      .execute();
    await pollNow(
      context,
      deviceKey,
      switchedOff.map(row => row.boardId),
    );
  }
  await db
    .updateTable('subscriptions')
    .set(toColumns(choice))
    .where('deviceKey', '=', deviceKey)
    .where('id', '=', subscriptionId)
    .execute();
  signals.send('pushesChanged', [deviceKey]);
}
