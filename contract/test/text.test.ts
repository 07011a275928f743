import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cutToLength, studentLabelSchema, visibleLength } from '../src';

const FAMILY = '👨‍👩‍👧';

test('a cut keeps whole visible characters, however the text was composed', () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.constantFrom('가', '똠', 'a', 'é', ' ', '<', FAMILY, '🇰🇷', '👍🏽'),
      ),
      fc.nat(12),
      fc.constantFrom('NFC', 'NFD'),
      (characters, length, form) => {
        const text = characters.join('').normalize(form);
        expect(visibleLength(text)).toBe(characters.length);
        expect(cutToLength(text, length)).toBe(
          characters.slice(0, length).join(''),
        );
      },
    ),
    { seed: 3 },
  );
});

test('a label is trimmed and composed, and may be 20 emoji', () => {
  expect(studentLabelSchema.parse(' 민준 '.normalize('NFD'))).toBe('민준');
  expect(studentLabelSchema.parse(FAMILY.repeat(20))).toBe(FAMILY.repeat(20));
});

test.each([
  ['  ', /1 to 20/],
  ['가'.repeat(21), /1 to 20/],
  [`a${'\u0301'.repeat(1000)}`, /1 to 20/],
  ['민\u0000준', /control/],
  ['민\ud800', /control/],
])('a label is refused with its cause (%#)', (label, cause) => {
  expect(() => studentLabelSchema.parse(label)).toThrow(cause);
});
