import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { mayHoldWords, sketchOf } from '../../src/attachments/sketches';
import { isSqlite } from '../../src/db/prepared';
import { followedClass, serverForTest, titlesOf } from '../support/scene';

const syllable = fc
  .integer({ min: 0xac00, max: 0xd7a3 })
  .map(code => String.fromCharCode(code));

async function sketchTester() {
  const { context } = await serverForTest();
  return async (text, word) => {
    const { rows } = await sql`
      select 1 from (select ${sketchOf([text])}${sql.raw(isSqlite(context.db) ? '' : '::bytea')} as sketch) as one
      where ${mayHoldWords(context.db, [word])}`.execute(context.db);
    return rows.length === 1;
  };
}

test('a sketch never rules out a part of its text, and does rule out most other words', async () => {
  const mayHold = await sketchTester();
  const unit = fc.oneof(syllable, fc.constantFrom(...'a1%😀'));
  await fc.assert(
    fc.asyncProperty(
      fc.array(unit, { minLength: 1, maxLength: 2000, size: 'max' }),
      fc.nat(),
      fc.integer({ min: 1, max: 12 }),
      (text, start, length) =>
        mayHold(
          text.join(''),
          text
            .slice(start % text.length)
            .slice(0, length)
            .join(''),
        ),
    ),
    { seed: 3, numRuns: 200 },
  );

  const words = fc.sample(
    fc.string({ unit: syllable, minLength: 2, maxLength: 2 }),
    { seed: 4, numRuns: 400, unbiased: true },
  );
  const text = words.splice(100).join('');
  const answers = await Promise.all(words.map(word => mayHold(text, word)));
  expect(answers.filter(Boolean).length).toBeLessThan(5);
});

test('the family’s search finds a title that only the list has given', async () => {
  const { server, phone, board } = await followedClass();
  const renamed = board.post({ title: '처음 제목' });
  await server.poll();
  Object.assign(renamed, { title: '펭귄 관찰', fault: 'error' });
  board.post({ title: '펭귄 그리기', fault: 'error' });
  await server.poll();
  const { body } = await phone.call('GET', '/timeline?q=펭귄');
  expect(titlesOf(body.items)).toEqual(['펭귄 그리기', '펭귄 관찰']);
});
