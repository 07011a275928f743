import fc from 'fast-check';
import {
  changedLines,
  changesSince,
  contentToCompare,
} from '../src/utils/noticeChanges';

const SIGNS = { added: '+', removed: '-' };
const spell = pieces =>
  pieces
    .map(({ text, change }) => (change ? `[${SIGNS[change]}${text}]` : text))
    .join(' ');

test.each([
  [
    '안내\n참가비 10,000원\n끝',
    '안내\n참가비 15,000원\n끝',
    ['참가비 [-10,000원] [+15,000원]'],
  ],
  [
    '9:30 까지 등교',
    '우산\n8:40 까지 등교',
    ['[+우산]', '[-9:30] [+8:40] 까지 등교'],
  ],
  [
    '줄자\n가위\n풀',
    '줄자\n풀\n색종이 두 묶음',
    ['[-가위]', '[+색종이 두 묶음]'],
  ],
  ['', '휴업', ['[+휴업]']],
  ['준비물  줄자\n\n끝', ' 준비물 줄자\n끝', []],
])(
  '%j corrected to %j shows only the changed lines',
  (before, after, lines) => {
    expect(changedLines(before, after).map(spell)).toEqual(lines);
  },
);

test('the old words, less those struck out and with those marked, are the new words', () => {
  const text = size =>
    fc
      .array(
        fc.array(fc.constantFrom('가', '나', '9:30', '8:40', '원'), {
          maxLength: 5,
        }),
        { maxLength: size, size: 'max' },
      )
      .map(lines => lines.map(words => words.join(' ')).join('\n'));
  const wordsOf = (...texts) =>
    texts.join(' ').split(/\s+/).filter(Boolean).sort();
  for (const [size, numRuns] of [
    [8, 200],
    [600, 4],
  ]) {
    fc.assert(
      fc.property(text(size), text(size), (before, after) => {
        const pieces = changedLines(before, after).flat();
        const marked = change =>
          pieces
            .filter(piece => piece.change === change)
            .map(piece => piece.text);
        expect(wordsOf(before, ...marked('added'))).toEqual(
          wordsOf(after, ...marked('removed')),
        );
      }),
      { seed: 12, numRuns },
    );
  }
});

const earlier = (contentKey, rest = {}) => ({
  contentKey,
  title: '소풍',
  bodyText: '',
  fileNames: [],
  picturesChanged: false,
  replacedFileNames: [],
  ...rest,
});

test.each([
  ['b', 'b'],
  ['a', 'a'],
  ['d', 'c'],
  [undefined, 'a'],
  ['', 'a'],
])(
  'a parent who read %j is shown the changes since %j',
  (readKey, compared) => {
    const notice = {
      contentKey: 'd',
      earlier: ['c', 'b', 'a'].map(key => earlier(key)),
    };
    expect(contentToCompare(notice, readKey).contentKey).toBe(compared);
  },
);

test('a correction that was taken back is compared with what stood in between', () => {
  const notice = { contentKey: 'a', earlier: [earlier('b'), earlier('a')] };
  expect(contentToCompare(notice, undefined).contentKey).toBe('b');
});

test('pictures and files are named across every correction since the one that was read', () => {
  const fileNames = ['안내.hwp', '옛 신청서.hwp'];
  const notice = {
    title: '소풍 (연기)',
    bodyText: '',
    attachments: [{ name: '안내.hwp' }, { name: '신청서.hwp' }],
    earlier: [
      earlier('b', { fileNames }),
      earlier('a', {
        fileNames,
        picturesChanged: true,
        replacedFileNames: fileNames,
      }),
    ],
  };
  const since = changesSince(notice.earlier[1], notice);
  expect({ ...since, title: spell(since.title) }).toEqual({
    title: '소풍 [+(연기)]',
    lines: [],
    pictures: true,
    files: [
      { name: '안내.hwp', change: 'replaced' },
      { name: '신청서.hwp', change: 'added' },
      { name: '옛 신청서.hwp', change: 'removed' },
    ],
  });
  expect(changesSince(notice.earlier[0], notice)).toMatchObject({
    pictures: false,
    files: since.files.slice(1),
  });
});
