import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const subscriptions = schema.alterTable('subscriptions');
  await subscriptions
    .addColumn('mutedWords', 'text', column => column.notNull().defaultTo('[]'))
    .execute();
  await subscriptions.addColumn('onlyGrade', 'integer').execute();
  await schema.alterTable('students').addColumn('grade', 'integer').execute();
}
