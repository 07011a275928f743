import type { Kysely } from 'kysely';
import { columns } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('mealWeeks')
    .$call(
      columns({
        schoolId: 'text',
        sunday: 'text',
        fetchedAt: 'bigint',
        expiresAt: 'bigint',
        meals: 'text',
      }),
    )
    .addPrimaryKeyConstraint('mealWeeksKey', ['schoolId', 'sunday'])
    .execute();
}
