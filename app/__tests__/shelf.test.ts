import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { Shelf } from '../src/storage/shelf';

const storage = createAsyncStorage('shelf');
const storedValues = async () =>
  Object.values(await storage.getMany(await storage.getAllKeys()));

beforeEach(() => storage.clear());

test('a large picture is stored in parts that Android can read, and is whole after a restart', async () => {
  const picture = '0123456'.repeat(500_000);
  await new Shelf(storage, 5e6).writerFor('n 1', '/pictures/a')(picture);
  expect(
    Math.max(...(await storedValues()).map(value => value.length)) * 3,
  ).toBeLessThan(2e6);
  expect(
    (await new Shelf(storage, 5e6).read('n 1', '/pictures/a')) === picture,
  ).toBe(true);
});

test('what was used longest ago makes room', async () => {
  const shelf = new Shelf(storage, 10);
  await shelf.writerFor('n', 'a')('aaaa');
  await shelf.writerFor('n', 'b')('bbbb');
  await shelf.read('n', 'a');
  await shelf.writerFor('n', 'c')('cccc');
  expect(await storedValues()).toEqual(['aaaa', 'cccc']);
});

test('a download that ends after the shelf was cleared leaves nothing', async () => {
  const shelf = new Shelf(storage, 10);
  const write = shelf.writerFor('n', 'a');
  await shelf.clear();
  await write('late');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('through any writes, removals and restarts it stays within its limit, and never gives an old text', async () => {
  const step = fc.record({
    act: fc.constantFrom('write', 'write', 'remove', 'restart'),
    owner: fc.constantFrom('n1', 'n2'),
    name: fc.constantFrom('a', 'b ', 'c d'),
    text: fc.string({ minLength: 1, maxLength: 12 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15 }), async steps => {
      await storage.clear();
      let shelf = new Shelf(storage, 25);
      const written = { n1: {}, n2: {} };
      for (const { act, owner, name, text } of steps) {
        if (act === 'write') {
          await shelf.writerFor(owner, name)((written[owner][name] = text));
          expect(await shelf.read(owner, name)).toBe(text);
        } else if (act === 'remove') {
          await shelf.removeOwners(other => other === owner);
          written[owner] = {};
        } else {
          shelf = new Shelf(storage, 25);
        }
        expect([written[owner][name], undefined]).toContain(
          await shelf.read(owner, name),
        );
        expect((await storedValues()).join('').length).toBeLessThanOrEqual(25);
      }
    }),
    { seed: 13, numRuns: 40 },
  );
});
