import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { changeBoard } from '../../src/boards/changeBoard';
import { followedClass } from '../support/scene';

test.runIf(process.env.TEST_POSTGRES_URL)(
  'calls are answered while more boards’ changes wait than there are connections',
  async () => {
    const { server, phone, subscription } = await followedClass();
    const { boardId } = await subscription();
    let finish;
    const finished = new Promise(resolve => (finish = resolve));
    const changes = range(30).map(number =>
      changeBoard(server.context, boardId, () => finished.then(() => number)),
    );
    const { status } = await phone.call('GET', '/timeline').finally(finish);
    expect(status).toBe(200);
    expect(await Promise.all(changes)).toEqual(range(30));
  },
);
