export const SCHOOL_HEADER = [
  '시도교육청코드',
  '행정표준코드',
  '학교명',
  '학교종류명',
  '도로명주소',
  '전화번호',
  '홈페이지주소',
];
export const SCHOOL_ROWS = [
  [
    'P10',
    '9900001',
    '똠뫼초등학교',
    '초등학교',
    '전북특별자치도 가람시 솔길 1',
    '063-555-0101',
    'ddom.example',
  ],
  [
    'P10',
    '9900002',
    '한별중학교',
    '중학교',
    '전북특별자치도 가람시 솔길 2, 별관',
    '635550102',
    'https://hanbyeol.example/',
  ],
  [
    'P10',
    '9900003',
    '똠뫼초등학교',
    '초등학교',
    '전북특별자치도 누리군 들길 3',
    '063-',
    'nuri.example',
  ],
  [
    'P10',
    '9900004',
    '늘봄평생학교',
    '평생학교',
    '전북특별자치도 누리군 들길 4',
    '',
    '',
  ],
  [
    'M10',
    '9900005',
    '먼곳고등학교',
    '고등학교',
    '충청북도 먼곳시 산길 5',
    '043-555-0105',
    '',
  ],
];

export const KINDERGARTEN_HEADER = [
  '교육청명',
  '유치원명',
  '설립유형',
  '원장명',
  '주소',
  '전화번호',
  '홈페이지',
  '',
];
export const KINDERGARTEN_ROWS = [
  [
    '전북특별자치도교육청',
    '똠뫼초등학교병설유치원',
    '공립(병설)',
    '홍길동',
    '전라북도 누리군 들길 3',
    '555-0201',
    ' ',
    '',
  ],
  [
    '전라북도교육청',
    '새싹유치원',
    '공립(단설)',
    '홍길동',
    '전라북도 가람시 솔길 9',
    '063-555-0202',
    'saessak.example',
    '',
  ],
  [
    '전북특별자치도교육청',
    '별님유치원',
    '사립(사인)',
    '홍길동',
    '전라북도 가람시 솔길 10',
    ' ',
    ' ',
    '',
  ],
];

export const csvText = (rows, delimiter = ',', newline = '\n') =>
  rows
    .map(row =>
      row
        .map(cell => (cell.includes(delimiter) ? `"${cell}"` : cell))
        .join(delimiter),
    )
    .join(newline);

export const schoolFile = (rows = SCHOOL_ROWS) =>
  Buffer.from(csvText([SCHOOL_HEADER, ...rows]));
export const kindergartenFile = () =>
  Buffer.from(csvText([KINDERGARTEN_HEADER, ...KINDERGARTEN_ROWS]));
