import fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizeHomepage } from '../../src/directory/homepage';
import { normalizePhone } from '../../src/directory/phone';

test.each([
  ['051-635-2291-2', '051', '051-635-2291'],
  ['220491577', '02', '02-2049-1577'],
  ['031-', '031', ''],
  ['055-0000-0000', '055', ''],
  ['111-1111', '062', ''],
  ['032-555-0133~6', '032', '032-555-0133'],
  ['(053)555-0146', '053', '053-555-0146'],
  ['051-5550-100', '051', '051-555-0100'],
  ['5550185', '053', '053-555-0185'],
  ['7075550106', '02', '070-7555-0106'],
  ['82-63-555-0112', '063', '063-555-0112'],
  ['(교)555-0190/(행)555-0180', '054', '054-555-0190'],
  ['031-555-0184 031-555-0185', '031', '031-555-0184'],
  ['1600-0191', '055', '1600-0191'],
  ['8.65E+12', '02', ''],
])('the phone %s in area %s reads as "%s"', (cell, areaCode, phone) => {
  expect(normalizePhone(cell, areaCode)).toBe(phone);
});

test('a phone reads the same however it is punctuated or extended', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('02', '031', '063'),
      fc.integer({ min: 200, max: 999 }),
      fc.integer({ min: 1000, max: 9999 }),
      fc.constantFrom('-', ' ', '.', ')', ''),
      fc.constantFrom('', '~9', ',1234', '-2', ' (교무실)'),
      (area, exchange, line, mark, tail) => {
        expect(
          normalizePhone([area, exchange, line].join(mark) + tail, area),
        ).toBe(`${area}-${exchange}-${line}`);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [' www.Sol.example ', 'http://www.sol.example/'],
  ['??http://school.example/sol-e/', 'http://school.example/sol-e/'],
  [
    'HTTPS://sol.example:451/main.do?sysId=sol#top',
    'https://sol.example:451/main.do?sysId=sol',
  ],
  ['http://https://sol.example', 'https://sol.example/'],
  ['http:// www. sol.example', 'http://www.sol.example/'],
  ['http://.sol,es.example.', 'http://sol.es.example/'],
  [
    'https://school.example/sol, https://other.example/@sol',
    'https://school.example/sol',
  ],
  ['http://', ''],
  ['http://office@mail.example', ''],
  ['강원도 가람군 솔길 42', ''],
  ['javascript:alert(1.5)', ''],
])('the homepage "%s" reads as "%s"', (cell, homepage) => {
  expect(normalizeHomepage(cell)).toBe(homepage);
});
