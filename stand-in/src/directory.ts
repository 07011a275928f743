import { stringify } from 'csv-stringify/sync';
import iconv from 'iconv-lite';
import type { School } from './school';

export const REGION_CODE = 'P10';
const OFFICE = '전북특별자치도교육청';
const KINDS = {
  elementary: '초등학교',
  middle: '중학교',
  high: '고등학교',
  special: '특수학교',
};

/** The school file and the kindergarten file, in the form of the official downloads. */
export function directoryFiles(all: School[]): Buffer[] {
  const schools = [
    [
      '시도교육청코드',
      '행정표준코드',
      '학교명',
      '학교종류명',
      '도로명주소',
      '전화번호',
      '홈페이지주소',
    ],
  ];
  const kindergartens = [
    ['교육청명', '유치원명', '설립유형', '주소', '전화번호', '홈페이지'],
  ];
  for (const { id, name, type, address, phone, homepageUrl, classes } of all) {
    if (type === 'kindergarten') {
      kindergartens.push([
        OFFICE,
        name,
        '공립(단설)',
        address,
        phone,
        homepageUrl,
      ]);
    } else {
      schools.push([
        REGION_CODE,
        id,
        name,
        KINDS[type],
        address,
        phone,
        homepageUrl,
      ]);
    }
    if (classes.some(({ heading }) => heading === '병설유치원')) {
      kindergartens.push([
        OFFICE,
        `${name}병설유치원`,
        '공립(병설)',
        address,
        phone,
        ' ',
      ]);
    }
  }
  return [schools, kindergartens].map(rows =>
    Buffer.from(iconv.encode(stringify(rows), 'cp949')),
  );
}
