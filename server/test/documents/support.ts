import { readBlocks } from '../../src/documents/readBlocks';
import { writeBlocks } from '../../src/documents/write';
import { parseHtml } from '../../src/html/parse';

export const clean = html =>
  writeBlocks(
    readBlocks(parseHtml(html).root.children, {
      postUrl: 'https://school.test/a/b',
      pictureAddress: () => '/pictures/i',
    }),
  );
