import type { Kysely } from 'kysely';
import { columns } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('overrides')
    .$call(
      columns({
        schoolId: 'text',
        field: 'text',
        value: 'text',
        replaced: 'text',
      }),
    )
    .addPrimaryKeyConstraint('overridesKey', ['schoolId', 'field'])
    .execute();
}
