import type { SchoolBoard, UnavailableReason } from '@notice-board/contract';
import type { Context } from '../context';
import type { ClassRow } from '../db/tables/classes';
import type { Entry } from '../directory/entries';
import type { MealLocation, SchoolBoardSource } from '../sites/types';

export type MenuBoard = SchoolBoardSource & Pick<SchoolBoard, 'kind'>;

/** What is kept of a school's menus. */
export interface Menus {
  classes: ClassRow[];
  boards: MenuBoard[];
  /** Or why there is none: every Home would otherwise look for it again. */
  mealMenu: MealLocation | { reason: UnavailableReason; message: string };
}

type Storage = Pick<Context, 'db' | 'clock'>;

/** What was read from a former homepage does not count. */
export async function readMenu<Part extends keyof Menus>(
  { db, clock }: Storage,
  school: Entry,
  part: Part,
): Promise<{ found: Menus[Part]; age: number } | undefined> {
  const row = await db
    .selectFrom('siteMenus')
    .select(['found', 'readAt'])
    .where('schoolId', '=', school.id)
    .where('part', '=', part)
    .where('source', '=', school.homepageUrl)
    .executeTakeFirst();
  return row && { found: JSON.parse(row.found), age: clock.now() - row.readAt };
}

/** Parts that are left out stay as they were. */
export async function storeMenus(
  { db, clock }: Storage,
  school: Entry,
  menus: Partial<Menus>,
): Promise<void> {
  const rows = Object.entries(menus).map(([part, found]) => ({
    schoolId: school.id,
    part,
    source: school.homepageUrl,
    readAt: clock.now(),
    found: JSON.stringify(found),
  }));
  if (rows.length === 0) {
    return;
  }
  await db.transaction().execute(async trx => {
    await trx
      .insertInto('siteMenus')
      .values(rows)
      .onConflict(conflict =>
        conflict.columns(['schoolId', 'part']).doUpdateSet(({ ref }) => ({
          source: ref('excluded.source'),
          readAt: ref('excluded.readAt'),
          found: ref('excluded.found'),
        })),
      )
      .execute();
    if (menus.classes) {
      await trx
        .insertInto('classes')
        .values(menus.classes)
        .onConflict(conflict =>
          conflict.column('id').doUpdateSet(({ ref }) => ({
            name: ref('excluded.name'),
            grade: ref('excluded.grade'),
            classNo: ref('excluded.classNo'),
            schoolYear: ref('excluded.schoolYear'),
            homeUrl: ref('excluded.homeUrl'),
          })),
        )
        .execute();
    }
  });
}
