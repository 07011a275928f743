import { sql, SqliteAdapter, type Kysely } from 'kysely';
import { columns } from './columns';

const RULES_OUT_NOTHING = Buffer.of(0x7f);

// A search reads all of a board's sketches, so they lie together in one B-tree.
export async function up(db: Kysely<unknown>): Promise<void> {
  const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
  await db.schema
    .createTable('noticeSketches')
    .$call(columns({ boardId: 'text', noticeId: 'text', sketch: 'bytea' }))
    .addPrimaryKeyConstraint('noticeSketchesKey', ['boardId', 'noticeId'])
    .addForeignKeyConstraint(
      'noticeSketchesBoard',
      ['boardId'],
      'boards',
      ['id'],
      key => key.onDelete('cascade'),
    )
    .modifyEnd(sql.raw(isSqlite ? 'without rowid' : ''))
    .execute();
  if (!isSqlite) {
    await sql`alter table "noticeSketches" drop constraint "noticeSketchesKey",
      add constraint "noticeSketchesKey" primary key ("boardId", "noticeId") include (sketch)`.execute(
      db,
    );
  }
  await sql`insert into "noticeSketches"
    select "boardId", id, ${RULES_OUT_NOTHING} from notices`.execute(db);
}
