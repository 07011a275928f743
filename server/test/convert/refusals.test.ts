import { crc32, deflateRawSync } from 'node:zlib';
import { DEMO_FILES, saveAs, writePdf } from '@notice-board/stand-in';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { afterAll, describe, expect, test } from 'vitest';
import { Converter } from '../../src/convert/converter';
import {
  MOST_FILE_BYTES,
  MOST_PAGES,
  MOST_TEXT_BYTES,
} from '../../src/convert/limits';
import { UnreadableFile } from '../../src/convert/unreadable';
import {
  drawPdf,
  editHwp,
  editHwpx,
  hwpxWithRun,
  letterOf,
  writeHwp3,
} from './support';

const converter = new Converter();
afterAll(() => converter.close());

const [hwp, hwpx, pdf, png] = [
  'counsellingHwp',
  'fieldTrip',
  'counsellingPdf',
  'poster',
].map(name => Buffer.from(DEMO_FILES[name].bytes));
const outcomeOf = bytes =>
  converter.run('readFile', [bytes, '/pictures/']).catch(error => error);

function hugePng() {
  const bytes = Buffer.from(png);
  bytes.writeUInt32BE(20_000, 16);
  bytes.writeUInt32BE(20_000, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

test.each([
  [
    'an HWP with a password',
    'locked',
    () => saveAs(hwpx, file => file.exportHwpWithPassword('1234')),
  ],
  [
    'an HWPX with a password',
    'locked',
    () => saveAs(hwpx, file => file.exportHwpxWithPassword('1234')),
  ],
  [
    'an HWP 3 with a password',
    'locked',
    () => writeHwp3('Fee').fill(2, 126, 127),
  ],
  [
    'a PDF with a password',
    'locked',
    () => writePdf(letterOf(), { userPassword: '1234' }),
  ],
  [
    'a login page',
    'loginNeeded',
    () =>
      iconv.encode(
        '<meta charset="euc-kr"><script>alert("로그인 후 이용하세요")</script>',
        'euc-kr',
      ),
  ],
  ['no bytes', 'empty', () => Buffer.alloc(0)],
  [
    'a letter without content',
    'empty',
    () => editHwpx(hwpx, 'section0', () => '<hs:sec><hp:p/></hs:sec>'),
  ],
  [
    'a Word file',
    'unknownFormat',
    () => zipSync({ 'word/document.xml': Buffer.from('<w/>') }),
  ],
  [
    'an old Excel file',
    'unknownFormat',
    () => editHwp(hwp, () => ({ '/FileHeader': Buffer.from('Workbook') })),
  ],
  [
    'an SVG',
    'unknownFormat',
    () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  [
    'too many bytes',
    'tooLarge',
    () => Buffer.concat([pdf], MOST_FILE_BYTES + 1),
  ],
  ['too many pixels', 'tooLarge', hugePng],
  [
    'too many pages',
    'tooLarge',
    () =>
      drawPdf(file => Array.from({ length: MOST_PAGES }, () => file.addPage())),
  ],
  [
    'an HWP that inflates too far',
    'tooLarge',
    () =>
      editHwp(hwp, () => ({
        '/BodyText/Section0': deflateRawSync(Buffer.alloc(MOST_TEXT_BYTES + 1)),
      })),
  ],
  [
    'an HWP of countless records',
    'tooLarge',
    () =>
      editHwp(hwp, () => ({
        '/BodyText/Section0': deflateRawSync(Buffer.alloc(MOST_TEXT_BYTES / 2)),
      })),
  ],
  [
    'an HWPX that inflates too far',
    'tooLarge',
    () => hwpxWithRun(' '.repeat(MOST_TEXT_BYTES)),
  ],
  [
    'an HWPX that nests without end',
    'tooLarge',
    () => hwpxWithRun('<hp:ctrl>'.repeat(10_000)),
  ],
  [
    'a book',
    'tooLarge',
    () => hwpxWithRun(`<hp:t>${'가나다라 '.repeat(70_000)}</hp:t>`),
  ],
])('%s is refused as %s', async (_name, reason, write) => {
  const refusal = await outcomeOf(write());
  expect(refusal).toMatchObject({ reason });
  expect(refusal.message).not.toMatch(/seconds|crashes/);
});

describe.each(Object.entries({ hwp, hwpx, pdf, png }))(
  'a sample %s',
  (_kind, sample) => {
    const place = fc.noBias(fc.integer({ min: 16, max: sample.length - 1 }));

    test('that is cut short is refused, unless nothing of it is missing', async () => {
      const whole = await outcomeOf(sample);
      await fc.assert(
        fc.asyncProperty(place, async length => {
          const outcome = await outcomeOf(sample.subarray(0, length));
          expect(outcome).toMatchObject(
            outcome instanceof Error ? { reason: 'damaged' } : whole,
          );
        }),
        { seed: 12, numRuns: 40 },
      );
    });

    test('with bytes changed gives something to read or a refusal, and never a crash or a hang', async () => {
      await fc.assert(
        fc.asyncProperty(
          fc.array(fc.tuple(place, fc.nat(255)), {
            minLength: 1,
            maxLength: 8,
          }),
          async changes => {
            const bytes = Buffer.from(sample);
            changes.forEach(([at, value]) => (bytes[at] = value));
            const outcome = await outcomeOf(bytes);
            if (outcome instanceof UnreadableFile) {
              expect(outcome.message).not.toMatch(/seconds|crashes/);
            } else {
              expect(
                outcome.html.length + outcome.pages.length,
              ).toBeGreaterThan(0);
            }
          },
        ),
        { seed: 12, numRuns: sample === pdf ? 15 : 100, endOnFailure: true },
      );
    });
  },
);
