import type { Kysely } from 'kysely';
import { columns } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('siteMenus')
    .$call(
      columns({
        schoolId: 'text',
        part: 'text',
        source: 'text',
        readAt: 'bigint',
        found: 'text',
      }),
    )
    .addPrimaryKeyConstraint('siteMenusKey', ['schoolId', 'part'])
    .execute();
  await schema
    .createTable('sitePauses')
    .$call(columns({ site: 'text', until: 'bigint', slowsServer: 'text?' }))
    .addPrimaryKeyConstraint('sitePausesKey', ['site'])
    .execute();
  await schema
    .createTable('ratePlans')
    .$call(columns({ number: 'bigint', plan: 'text' }))
    .addPrimaryKeyConstraint('ratePlansKey', ['number'])
    .execute();
  await schema.dropTable('processes').execute();
}
