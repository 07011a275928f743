import { addDays, type SeoulDate } from '@notice-board/contract';
import { escapeUTF8 } from 'entities';
import type { Board, Draft } from '../board';
import { DEMO_FILES } from './letters';

/** Plain lines as an editor stores them. */
export function typedBody(text: string): string {
  return text
    .split(/\r?\n/)
    .map(line => `<p>${escapeUTF8(line) || '<br>'}</p>`)
    .join('');
}

const red = (text: string): string =>
  `<p><span style="color:#ff0000;font-weight:bold">${text}</span></p>`;
const cell = (text: string, attributes = ''): string =>
  `<td ${attributes} style="width:380px;border:1px solid #000"><p style="text-align:center;line-height:160%"><span style="color:#000;font-size:10pt">${text}</span></p></td>`;
const cells = (texts: string, attributes?: string): string =>
  texts
    .split('|')
    .map(text => cell(text, attributes))
    .join('');
const table = (heading: string, ...rows: string[]): string =>
  `<table style="width:1518px">${[cells(heading, 'bgcolor="#dfe6f7"'), ...rows].map(row => `<tr>${row}</tr>`).join('')}</table>`;

export const SAMPLES = {
  classNotices: [
    {
      title: '현장체험학습 준비물과 일정',
      body:
        typedBody(
          '내일은 가람생태공원으로 현장체험학습을 갑니다.\n1. 준비물: 도시락, 물, 개인 돗자리\n2. 편한 운동화 신고 오기',
        ) +
        red('8시 30분까지 교실로 와 주세요.') +
        table(
          '구분|시간|활동',
          cell('오전', 'rowspan="2"') + cells('9:30|숲 해설 듣기'),
          cells('11:00|나뭇잎 책갈피 만들기'),
          cells('오후|13:00|모둠별 보물찾기'),
        ),
      files: [DEMO_FILES.fieldTrip],
    },
    {
      title: '받아쓰기와 수학 숙제',
      body: typedBody(
        '1. 받아쓰기 <7급> 두 번 써 보기\n2. 수학익힘 52~53쪽 풀어 오기\n3. 준비물은 리코더와 색연필입니다.\n\n<오늘의 칭찬>\n모둠 청소를 스스로 한 3모둠',
      ),
    },
    {
      title: '우리 반 협동화를 완성했어요',
      body: `${typedBody('미술 시간에 다 함께 그린 우리 마을입니다. 가정에서도 칭찬해 주세요.')}<p><img src="/files/village.png" alt="언덕과 해를 그린 협동화" style="width:1200px"></p>`,
    },
    {
      title: '도서관 책 반납하는 날',
      body: typedBody(
        '1. 빌린 책 두 권 가져오기\n2. 독서 기록장 한 편 쓰기\n3. 횡단보도에서는 좌우를 살피고 건너기',
      ),
    },
    {
      title: '과학 실험 준비물',
      body: typedBody(
        '1. 준비물: 빈 페트병(500ml), 고무줄 2개\n2. 일기 한 편 쓰기\n3. 물병은 매일 씻어서 가져오기',
      ),
    },
  ],
  kindergartenNotices: [
    {
      title: '숲 놀이 가는 날',
      body: typedBody(
        '내일은 유치원 뒷산으로 숲 놀이를 갑니다.\n긴 바지와 운동화를 신겨 보내 주세요.\n준비물: 물통, 여벌 옷',
      ),
    },
    {
      title: '이번 주 놀이 이야기',
      body: typedBody(
        '블록으로 우리 동네를 만들어 보았어요.\n집에 있는 작은 상자를 보내 주시면 놀이에 쓰겠습니다.',
      ),
    },
    {
      title: '낮잠 이불을 보냅니다',
      body: typedBody(
        '세탁하여 월요일에 다시 보내 주세요.\n약을 먹어야 하면 투약 의뢰서를 꼭 적어 주세요.',
      ),
    },
  ],
  schoolNotices: [
    {
      title: '정기고사 시간표 안내',
      body:
        typedBody('정기고사 시간표를 다음과 같이 안내합니다.') +
        table(
          '날짜|학년|1교시|2교시|3교시|하교',
          cell('첫째 날', 'rowspan="2"') +
            cells('2학년|국어|과학|자기주도학습|12:10'),
          cells('3학년|수학|역사|기술·가정|12:10'),
          cells('둘째 날|전 학년|영어') +
            cell('사회(서술형 포함)', 'colspan="2"') +
            cell('12:30'),
        ) +
        red('컴퓨터용 사인펜을 꼭 챙겨 주세요.'),
    },
    {
      title: '학생회 임원 선거 공고',
      body: typedBody(
        '1. 후보 등록: 이번 주 금요일 16:30까지\n2. 등록 장소: 본관 2층 학생생활부',
      ),
      files: [DEMO_FILES.candidateForm],
    },
    {
      title: '도서관 운영 시간 변경',
      body: typedBody(
        '장서 점검으로 다음 주에는 점심시간에만 도서관을 엽니다.',
      ),
    },
    {
      title: '교내 진로 체험의 날 운영',
      body: typedBody(
        '희망하는 체험 부스 두 곳을 골라 담임 선생님께 알려 주세요.',
      ),
    },
  ],
  homeLetters: [
    {
      title: '학부모 상담 주간 안내',
      body: '',
      files: [DEMO_FILES.counsellingHwp, DEMO_FILES.counsellingPdf],
    },
    {
      title: '독감 예방 수칙 안내',
      body: '<ul><li>흐르는 물에 30초 이상 손 씻기</li><li>기침할 때 옷소매로 입 가리기</li><li>열이 나면 <b>등교하지 않고</b> 진료 받기</li></ul>',
    },
    {
      title: '방과후학교 수강 신청 안내',
      body: table(
        '강좌|요일|수강료',
        cells('배드민턴|월·수|24,000원'),
        cells('코딩 기초|화·목|30,000원'),
      ),
    },
    { title: '가족 걷기 축제 참가 안내', body: '', files: [DEMO_FILES.poster] },
  ],
} satisfies Record<string, Draft[]>;

/** Posts the drafts in turn, so that the first is the newest and is dated today. */
export function fillBoard(
  board: Board,
  drafts: Draft[],
  today: SeoulDate,
  count: number,
): void {
  for (let age = count - 1; age >= 0; age--) {
    const draft = drafts[age % drafts.length];
    if (draft) {
      board.post({ ...draft, date: addDays(today, -3 * age) });
    }
  }
}
