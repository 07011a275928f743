import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const subscriptions = db.schema.alterTable('subscriptions');
  const students = db.schema.alterTable('students');
  for (const change of [
    subscriptions.addColumn('mutedWords', 'text', column =>
      column.notNull().defaultTo('[]'),
    ),
    subscriptions.addColumn('onlyGrade', 'integer'),
    subscriptions.addColumn('savedAt', 'bigint', column =>
      column.notNull().defaultTo(0),
    ),
    students.addColumn('grade', 'integer'),
    students.addColumn('schoolYear', 'integer'),
  ]) {
    await change.execute();
  }
  await sql`update subscriptions set "savedAt" = "followedAt"`.execute(db);
  await sql`update students set (grade, "schoolYear") =
    (select grade, "schoolYear" from classes where classes.id = students."classId")`.execute(
    db,
  );
}
