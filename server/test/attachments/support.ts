import { readdir } from 'node:fs/promises';
import { HOUR } from '@notice-board/contract';
import sharp from 'sharp';
import { followedClass } from '../support/scene';

export const picture = (background, width = 200, height = 100) =>
  sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();

export const pasted = bytes =>
  `<img src="data:image/png;base64,${bytes.toString('base64')}">`;

export const addressesIn = html => html.match(/(?<=src=")[^"]+/g) ?? [];

/** A parent who follows a class, and the steps of reading what its teacher attaches. */
export async function classWithFiles(options?) {
  const scene = await followedClass(options);
  const { server, board, phone, notices } = scene;
  await server.runJob('attachments');
  const requests = [];
  server.province.onRequest = request => requests.push(request);
  const listed = async title =>
    (await notices()).find(notice => notice.title === title);
  return {
    ...scene,
    listed,
    pictures: server.province.pictures,
    requestsFor: pattern => requests.filter(({ url }) => pattern.test(url)),
    /** Gives the post, and its notice once its files were tried. */
    async publish(draft) {
      const post = board.post({ title: '새 소식', ...draft });
      await server.poll();
      await server.runJob('attachments');
      return { post, notice: await listed(post.title) };
    },
    /** The notice after an hour, in which its page is read again. */
    async anHourLater(title = '새 소식') {
      server.clock.advance(HOUR);
      await server.runJobs();
      return listed(title);
    },
    letter: ({ id }, query = '') =>
      phone.call('GET', `/attachments/${id}${query}`),
    statusAt: async address => (await fetch(server.url + address)).status,
    async imageAt(address) {
      const image = sharp(await (await fetch(server.url + address)).bytes());
      const { width, height, format } = await image.metadata();
      const [red, , blue] = await image.raw().toBuffer();
      return { width, height, format, colour: red > blue ? 'red' : 'blue' };
    },
    async filesOnDisk() {
      const entries = await readdir(server.context.settings.FILES_FOLDER, {
        recursive: true,
        withFileTypes: true,
      });
      return entries.filter(entry => entry.isFile());
    },
  };
}
