import { sql, SqliteAdapter, type ColumnDataType, type Kysely } from 'kysely';

type Column = [name: string, type: ColumnDataType, initial?: string | number];

// A column without an initial value may be null.
const ADDED: Record<string, Column[]> = {
  boards: [
    ['platform', 'text'],
    ['publicUrl', 'text'],
    ['cause', 'text'],
    ['failingSince', 'bigint'],
    ['retryAt', 'bigint', 0],
    ['leasedUntil', 'bigint', 0],
    ['sweepAt', 'bigint'],
    ['polledUpTo', 'double precision', 0],
    ['completeDownTo', 'double precision'],
    ['listedSince', 'text'],
  ],
  notices: [
    ['position', 'double precision', 0],
    ['version', 'bigint', 1],
    ['revision', 'bigint', 0],
    ['freshAt', 'bigint', 0],
    ['leasedUntil', 'bigint', 0],
    ['openedAt', 'bigint', 0],
    ['failingSince', 'bigint'],
    ['pageGone', 'integer', 0],
    ['unlisted', 'integer', 0],
    ['missingSince', 'bigint'],
    ['earlier', 'text', '[]'],
  ],
};

const HOUR = 60 * 60 * 1000;
const WEEK = sql.lit(7 * 24 * HOUR);
const SEOUL_DAY_ENDS = sql.lit(15 * HOUR);

async function fillIn(db: Kysely<unknown>): Promise<void> {
  const dayStart =
    db.getExecutor().adapter instanceof SqliteAdapter
      ? sql`unixepoch(substr("postedAt", 1, 10))`
      : sql`extract(epoch from cast(substr("postedAt", 1, 10) as date))`;
  const dayEnd = sql`${dayStart} * 1000 + ${SEOUL_DAY_ENDS}`;
  // A withdrawn notice had its content erased, so it has to be read anew if it comes back.
  await sql`
    update notices
    set "position" = ranked.place,
      "freshAt" = case when ${dayEnd} < "storedAt" then ${dayEnd} else "storedAt" end,
      unlisted = withdrawn,
      "bodyPending" = case when withdrawn = 1 then 1 else "bodyPending" end
    from (
      select id, row_number() over (partition by "boardId" order by "sortKey", id) as place
      from notices
    ) as ranked
    where ranked.id = notices.id`.execute(db);
  // Notices were watched for three days, and now are for a week.
  await sql`
    update notices set "checkAt" = "storedAt"
    where "checkAt" is null
      and (withdrawn = 1 or "freshAt" > (select max("lastPolledAt") from boards) - ${WEEK})`.execute(
    db,
  );
  // A sweep fills the gaps that a misdated post could leave in a board's history.
  await sql`
    update boards
    set "publicUrl" = locator,
      platform = case when locator like '%/na/ntt/%' then 'ntt' when locator is not null then 'usm' end,
      "failingSince" = case when status = 'unavailable' then "lastPolledAt" end,
      "sweepAt" = 0,
      "polledUpTo" = coalesce((
        select max("position") from notices
        where "boardId" = boards.id and "storedAt" <= coalesce("lastPolledAt", "storedAt")), 0),
      "completeDownTo" = (
        select min("position") from notices
        where "boardId" = boards.id and frontier != '' and "sortKey" >= frontier)`.execute(
    db,
  );
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const boards = schema.alterTable('boards');
  await boards.renameColumn('listUrl', 'locator').execute();
  await boards.renameColumn('completeDownTo', 'frontier').execute();
  for (const [table, columns] of Object.entries(ADDED)) {
    for (const [name, type, initial] of columns) {
      await schema
        .alterTable(table)
        .addColumn(name, type, column =>
          initial === undefined ? column : column.notNull().defaultTo(initial),
        )
        .execute();
    }
  }
  await fillIn(db);
  await boards.dropColumn('frontier').execute();

  await schema
    .createIndex('boardsByNextSweep')
    .on('boards')
    .column('sweepAt')
    .execute();
  await schema
    .createIndex('noticesByPosition')
    .on('notices')
    .columns(['boardId', 'position', 'id'])
    .execute();
  await schema
    .createIndex('noticesWithoutBody')
    .on('notices')
    .columns(['boardId', 'sortKey'])
    .where(sql.ref('bodyPending'), '=', 1)
    .execute();
  await schema
    .createIndex('noticesMissing')
    .on('notices')
    .column('missingSince')
    .where('missingSince', 'is not', null)
    .execute();
  await schema.dropIndex('noticesByNextCheck').execute();
  // Due notices are claimed from these two alone.
  for (const [name, columns] of Object.entries({
    noticesToCheck: ['bodyPending', 'freshAt', 'boardId'],
    noticesToCheckByBoard: ['boardId', 'bodyPending'],
  })) {
    await schema
      .createIndex(name)
      .on('notices')
      .columns([...columns, 'checkAt', 'leasedUntil'])
      .where('checkAt', 'is not', null)
      .execute();
  }
}
