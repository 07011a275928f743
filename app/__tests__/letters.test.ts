import { lettersOf, openAtFirst } from '../src/screens/noticeDetail/letters';

const TEXT =
  '3학년 현장체험학습을 아래와 같이 실시하고자 합니다.\n날짜 | 5월 20일 9:30\n참가비 | 10,000원\n가람초등학교장';
const PRINTED = `가람초등학교장\n${TEXT.replace(/ \|/g, '').replace('아래와', '아래\n와').replace('가람초등학교장', '- 1 -')}`;

/** Each file is its name, which tells its kind, and its text. */
function lettersFrom(files) {
  return lettersOf(
    Object.keys(files).map(name => ({
      id: name,
      name,
      status: files[name] === null ? 'unreadable' : 'ready',
    })),
    ({ name }) => ({
      status: 'ready',
      kind: name.split('.')[1],
      text: files[name],
      pages: name.endsWith('pdf') ? [name] : [],
      links: [`https://forms.test/${name}`],
    }),
  );
}
const namesOf = letters =>
  letters.map(({ files }) => files.map(file => file.name).join('+'));

test('the same letter as PDF and HWP shows once, with the text of one, the pages of the other and the links of both', () => {
  const letters = lettersFrom({ '인쇄용.pdf': PRINTED, '안내.hwp': TEXT });
  expect(namesOf(letters)).toEqual(['안내.hwp+인쇄용.pdf']);
  expect(letters[0].content).toMatchObject({
    text: TEXT,
    pages: ['인쇄용.pdf'],
    links: { length: 2 },
  });
});

test.each([
  ['another fee', PRINTED.replace('10,000', '15,000')],
  ['another grade', PRINTED.replace('3학년', '5학년')],
  ['a day that is part of the other', PRINTED.replace('20일', '0일')],
  ['another time', PRINTED.replace('9:30', '9:20')],
  ['other words', '참가 신청서\n위 학생의 참가에 동의합니다.'],
])(
  'a PDF of the same name with %s is a letter of its own',
  (_difference, text) => {
    expect(
      namesOf(lettersFrom({ '안내.hwp': TEXT, '안내.pdf': text })),
    ).toEqual(['안내.hwp', '안내.pdf']);
  },
);

test('a scan joins only the letter of its own name', () => {
  expect(
    namesOf(
      lettersFrom({ '안내.hwpx': TEXT, '포스터.pdf': '', '안내.pdf': '' }),
    ),
  ).toEqual(['안내.hwpx+안내.pdf', '포스터.pdf']);
});

test('pictures and the first readable document start open', () => {
  const letters = lettersFrom({
    '잠김.hwp': null,
    '사진.image': '',
    '안내.hwp': TEXT,
    '신청서.hwp': '신청',
  });
  expect(namesOf(openAtFirst(letters))).toEqual(['안내.hwp', '사진.image']);
});
