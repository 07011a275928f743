import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

// No exchange starts with 0 or 1, so 000-0000 and 111-1111 are fillers. 1588-0000 is a nationwide number.
const DIALLABLE = /-[2-9]\d{2,3}-\d{4}$|^1\d{3}-\d{4}$/;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** The first number in a directory cell, in national form, or '' when it holds none that can be dialled. */
export function normalizePhone(cell: string, areaCode: string): string {
  const groups =
    cell
      .replace(/^\D*82[-) ]+/, '')
      .split(/[,/~?]/)[0]
      ?.match(/\d+/g) ?? [];
  // Groups after the first whole number are extensions or further numbers.
  for (let count = 1; count <= groups.length; count += 1) {
    const digits = withAreaCode(
      groups.slice(0, count).join(''),
      areaCode,
      count < groups.length,
    );
    const number = parsePhoneNumberFromString(digits, 'KR');
    const national = number?.isValid() ? number.formatNational() : '';
    if (digitsOf(national) === digits && DIALLABLE.test(national)) {
      return national;
    }
  }
  return '';
}

function withAreaCode(
  digits: string,
  areaCode: string,
  moreFollows: boolean,
): string {
  if (digits.startsWith('0') || /^1[568]\d{6}$/.test(digits)) {
    return digits;
  }
  if (digits.length === 7) {
    return moreFollows ? '' : areaCode + digits;
  }
  // A spreadsheet drops the leading zero. Outside Seoul, eight digits may as well lack their area code.
  return digits.length === 8 && !`0${digits}`.startsWith(areaCode)
    ? ''
    : `0${digits}`;
}
