import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { DAY, schoolYearAt, seoulDate, seoulMidnight, weekStart } from '../src';

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Asia/Seoul', 'America/Los_Angeles'])(
  'dates are Seoul’s under %s',
  zone => {
    vi.stubEnv('TZ', zone);
    const inSeoul = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Seoul' });
    fc.assert(
      fc.property(
        fc.integer({ min: Date.parse('2020'), max: Date.parse('2040') }),
        instant => {
          const date = seoulDate(instant);
          expect(date).toBe(inSeoul.format(instant));
          expect(Math.floor((instant - seoulMidnight(date)) / DAY)).toBe(0);
        },
      ),
      { seed: 4 },
    );
  },
);

test('a week runs from Sunday to Saturday', () => {
  expect(['2027-01-02', '2027-01-03'].map(weekStart)).toEqual([
    '2026-12-27',
    '2027-01-03',
  ]);
});

test('the school year turns at midnight on 1 March in Seoul', () => {
  const turn = Date.parse('2027-03-01T00:00:00+09:00');
  expect([turn - 1, turn].map(schoolYearAt)).toEqual([2026, 2027]);
});
