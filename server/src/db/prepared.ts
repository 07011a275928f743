import { memoize, range } from 'es-toolkit';
import type { Compilable } from 'kysely';
import type { Db } from './database';

/**
 * For a query that costs more to build than to run: it is built once for each number of values.
 * `build` must use each of its stand-ins once, in order, and bind nothing else.
 */
export function prepared<Value extends string | number, Row>(
  db: Db,
  build: (standIns: Value[]) => Compilable<Row>,
): (values: readonly Value[]) => Promise<Row[]> {
  const queryFor = memoize((count: number) =>
    build(range(count) as Value[]).compile(),
  );
  return async parameters =>
    parameters.length > 0
      ? (
          await db.executeQuery<Row>({
            ...queryFor(parameters.length),
            parameters,
          })
        ).rows
      : [];
}
