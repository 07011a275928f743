import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { previewOf } from '../../src/documents/preview';
import { hasSharedData, sharedDataPath } from '../support/sharedData';

const preview = (title, bodyText, letters = [], fileNames = []) =>
  previewOf({ title, bodyText, letters, fileNames });

// What follows the ▶ is the preview.
test.each([
  ['5월 13일 수요일', '5월 13일 수요일\n\n▶1. 줄자\n2. 일기'],
  ['5월 13일 알림장', '<2027년 05월 13일(목)>\n▶1. 줄자'],
  ['5월 13일 수요일', '5/13 알림장\n▶1. 줄자'],
  ['5월 13일 수요일', '▶5월 14일 목요일\n소풍'],
  ['5월 13일 수요일', '▶5월 3일\n소풍'],
  ['현장체험학습 가정통신문', '「현장 체험 학습」 안내\n▶도시락을 준비합니다.'],
  ['운동회 안내', '▶운동회 취소 안내\n비가 옵니다.'],
  [
    '우유 급식',
    '교훈 바른 어린이 | 가 정 통 신 문 | 제2027-3호\n가람초등학교\n학부모님께\n안녕하세요?^^\n▶우유를 신청받습니다.',
  ],
  [
    '교복',
    '꽃 피는 봄입니다. 가정에 행복이 가득하시길 바랍니다. ▶하복을 삽니다.',
  ],
  ['휴업', '▶추운 날씨로 내일은 쉽니다. 가정의 평안을 기원합니다.'],
  ['옷차림', '▶날씨가 춥습니다. 장갑을 보내 주세요.'],
  ['신청', '▶신청서에 협조해 주시면 감사하겠습니다.'],
  ['5월 13일', '▶1. 가정통신문\n2. 줄자'],
  ['5월 13일', '▶준비물: 가정통신문\n줄자'],
  ['인사', '▶새해에도 건강하시길 기원합니다.'],
])('under the title %s, previews %j', (title, marked) => {
  expect(preview(title, marked.replace('▶', ''))).toBe(marked.split('▶')[1]);
});

test('a body with nothing to tell gives way to a letter, and then to a file’s name', () => {
  const letters = ['', '우유 급식 안내\n\n4일까지 신청하세요.'];
  for (const body of [
    '',
    '우유 급식',
    '자세한 내용은 첨부파일을 참고하세요.',
  ]) {
    expect(preview('우유 급식', body, letters, ['우유.hwp'])).toBe(
      '4일까지 신청하세요.',
    );
  }
  expect(preview('우유 급식', '꼭 내세요.', letters)).toBe('꼭 내세요.');
  expect(preview('우유 급식', '우유 급식', [], ['우유.hwp'])).toBe('우유.hwp');
});

test('a long preview is cut after a whole character, and shows it', () => {
  const start = `${'가'.repeat(198)}👨‍👩‍👧`;
  expect(preview('제목', `${start}나다`)).toBe(`${start}…`);
});

test.skipIf(!hasSharedData)(
  'real class notices lose none of their start',
  () => {
    const lines = readFileSync(
      sharedDataPath('pages', 'class-notice-texts.jsonl'),
      'utf8',
    );
    for (const { text } of lines
      .trim()
      .split('\n')
      .map(line => JSON.parse(line))) {
      expect(preview('5월 13일 수요일', `5월 13일 (수)\n${text}`)).toBe(
        text.length > 200 ? `${text.slice(0, 199)}…` : text,
      );
    }
  },
);
