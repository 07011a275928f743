import { seoulDate } from '@notice-board/contract';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readDate } from '../../src/sites/pages/dates';

const NEW_YEAR_MORNING = Date.parse('2027-01-01T07:00:00+09:00');

const SPELLINGS = [
  ['26.05.13', '2026-05-13'],
  ['2026. 5. 3.', '2026-05-03'],
  ['2026년 5월 3일 (일)', '2026-05-03'],
  ['2026-05-13 14:30', '2026-05-13T14:30:00+09:00'],
  ['2026/05/13 오후 12:05:09', '2026-05-13T12:05:09+09:00'],
  ['2026-05-13 00:00:00', '2026-05-13'],
  ['12-31', '2026-12-31'],
  ['01.01', '2027-01-01'],
  ['06:40', '2027-01-01T06:40:00+09:00'],
  ['2026.02.30', undefined],
  ['063-999-1001', undefined],
  ['32781', undefined],
];

test.each(['UTC', 'Asia/Seoul', 'America/Los_Angeles'])(
  'dates are Seoul’s on a server in %s',
  zone => {
    vi.stubEnv('TZ', zone);
    onTestFinished(vi.unstubAllEnvs);
    expect(
      SPELLINGS.map(([text]) => [text, readDate(text, NEW_YEAR_MORNING)]),
    ).toEqual(SPELLINGS);
  },
);

test('a date of the past year comes back without its year', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 3000 }),
      fc.integer({ min: 0, max: 360 }),
      (day, age) => {
        const now = NEW_YEAR_MORNING + day * 86_400_000;
        const date = seoulDate(now - age * 86_400_000);
        expect(readDate(date.slice(5), now)).toBe(date);
      },
    ),
    { seed: 6 },
  );
});
