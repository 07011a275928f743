import type { Context } from '../context';
import { changeBoard } from './changeBoard';
import { requestLookUp } from './store';

/** Forgets what the school's menus said, and has its followed boards found and polled now. */
export async function lookAgainAt(
  context: Context,
  schoolId: string,
): Promise<void> {
  const { db } = context;
  await db.deleteFrom('siteMenus').where('schoolId', '=', schoolId).execute();
  await db.deleteFrom('mealWeeks').where('schoolId', '=', schoolId).execute();
  const boards = await db
    .selectFrom('boards')
    .select('id')
    .where('schoolId', '=', schoolId)
    .execute();
  for (const { id } of boards) {
    await changeBoard(context, id, (trx, board) =>
      requestLookUp(trx, context, board),
    );
  }
}
