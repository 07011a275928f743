import type { Kysely } from 'kysely';

const RENAMES = [
  ['boards', 'slot', 'boardKey'],
  ['boards', 'frontier', 'completeDownTo'],
  ['boards', 'phase', 'pollOffsetMs'],
  ['notices', 'listedAs', 'currentPostId'],
] as const;

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  for (const [table, from, to] of RENAMES) {
    await schema.alterTable(table).renameColumn(from, to).execute();
  }
}
