export interface Region {
  code: string;
  areaCode: string;
  /** How the province's addresses and its office's name begin, old spellings too. */
  namePattern: RegExp;
}

const REGIONS: Record<string, [areaCode: string, namePattern: RegExp]> = {
  B10: ['02', /^서울/],
  C10: ['051', /^부산/],
  D10: ['053', /^대구/],
  E10: ['032', /^인천/],
  F10: ['062', /^광주/],
  G10: ['042', /^대전/],
  H10: ['052', /^울산/],
  I10: ['044', /^세종/],
  J10: ['031', /^경기/],
  K10: ['033', /^강원/],
  M10: ['043', /^충(청)?북/],
  N10: ['041', /^충(청)?남/],
  P10: ['063', /^전(라)?북/],
  Q10: ['061', /^전(라)?남/],
  R10: ['054', /^경(상)?북/],
  S10: ['055', /^경(상)?남/],
  T10: ['064', /^제주/],
};

export function regionOf(typedCode: string): Region {
  const code = typedCode.trim().toUpperCase();
  const region = REGIONS[code];
  if (!region) {
    throw new Error(
      `"${typedCode}" is not an education office's code. Use one of ${Object.keys(REGIONS).join(', ')}.`,
    );
  }
  return { code, areaCode: region[0], namePattern: region[1] };
}

/** The city, county or borough of a road address: `전주시 완산구`, `무주군`. */
export function districtOf(address: string): string {
  return address
    .split(' ')
    .slice(0, 3)
    .filter(word => /[시군구]$/.test(word) && !/(특별|광역|자치)시$/.test(word))
    .join(' ');
}

/** The kindergarten file names its office but gives no code. */
export function regionCodeOf(
  officeName: string,
  address: string,
): string | undefined {
  // Gwangju and Jeonnam share one office name but keep two codes. Only Gwangju has boroughs.
  if (/광주/.test(officeName) && /전(라)?남/.test(officeName)) {
    return districtOf(address).endsWith('구') ? 'F10' : 'Q10';
  }
  return Object.keys(REGIONS).find(code =>
    regionOf(code).namePattern.test(officeName),
  );
}
