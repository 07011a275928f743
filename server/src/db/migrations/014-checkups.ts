import type { Kysely } from 'kysely';
import { columns } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('checkups')
    .$call(
      columns({
        schoolId: 'text',
        source: 'text',
        checkedAt: 'bigint',
        result: 'text',
      }),
    )
    .addPrimaryKeyConstraint('checkupsKey', ['schoolId', 'source'])
    .execute();
}
