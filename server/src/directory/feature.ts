import {
  listOf,
  schoolQuerySchema,
  schoolSchema,
} from '@notice-board/contract';
import { LRUCache } from 'lru-cache';
import type { Context, Feature } from '../context';
import { indexSchool, searchSchools, type IndexedSchool } from './search';

export function directoryFeature({ db }: Context): Feature {
  // Keyed by the directory's revision, since `import-schools` runs in another process.
  const indexes = new LRUCache<number, IndexedSchool[]>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: async () => {
      const schools = await db
        .selectFrom('schools')
        .select(schoolSchema.keyof().options)
        .where('listed', '=', 1)
        .execute();
      return schools.map(indexSchool);
    },
  });

  return {
    deviceRoutes: api => {
      api.get(
        '/schools',
        {
          schema: {
            summary: 'Search the school directory',
            querystring: schoolQuerySchema,
            response: { 200: listOf(schoolSchema) },
          },
        },
        async ({ query }) => {
          const { revision } = await db
            .selectFrom('directory')
            .select('revision')
            .executeTakeFirstOrThrow();
          return {
            items: searchSchools(await indexes.forceFetch(revision), query),
          };
        },
      );
    },
  };
}
