import { once } from 'es-toolkit';
import type { PostFile } from '../../board';
import { drawPoster, drawQrCode, qrCodeOf } from './drawings';
import { writeHwp, writeHwpx } from './hangul';
import { writePdf } from './pdf';
import { centred, type Line, type SampleLetter, type Words } from './sheet';

const FORM_CODE = await qrCodeOf('https://forms.example/counselling');
const FESTIVAL_CODE = await qrCodeOf('https://festival.example/walk');

const numbered = (text: string, ...more: Words[]): Line => ({
  words: [{ text }, ...more],
  set: 'numbered',
});

export const counsellingLetter = (): SampleLetter => ({
  title: '학부모 상담 주간 안내',
  body: [
    '학부모님, 안녕하십니까?',
    '  자녀의 학교생활과 진로를 담임교사와 함께 이야기하는 상담 주간을 아래와 같이 운영합니다. 바쁘시더라도 편한 시간을 골라 신청해 주시면 정성껏 준비하겠습니다.',
    '',
    numbered('대    상: 전 학년 학부모'),
    numbered(
      '신청 기한: ',
      { text: '수요일', look: 'struck' },
      { text: ' 이번 주 금요일까지', look: 'red' },
    ),
    numbered('상담 시간'),
    {
      rows: [
        ['방 법', '요 일', '시 간', '장 소'],
        ['방문', '월·화', '15:30~17:00', '각 교실'],
        ['^', '목', '18:00~20:00', '^'],
        ['전화', '수·금', '담임교사와 협의', '<'],
      ],
    },
    numbered('신청 방법: 아래 신청서를 내거나 ', {
      text: 'QR 코드로 신청',
      look: 'bold',
    }),
    { picture: drawQrCode(FORM_CODE), side: 90 },
  ],
  replySlip: [
    centred('상 담 신 청 서', 'bold'),
    {
      rows: [
        ['학년 반', '학생 이름', '희망 요일', '방 법'],
        ['', '', '', '방문 / 전화'],
      ],
    },
    centred('보호자:                (서명)'),
  ],
});

const fieldTripLetter = (): SampleLetter => ({
  title: '현장체험학습 안내',
  body: [
    '  교실에서 배운 숲과 생태를 직접 살펴보도록 가람생태공원으로 현장체험학습을 갑니다. 안전하고 즐거운 하루가 되도록 가정에서도 지도해 주시기 바랍니다.',
    {
      rows: [
        ['항 목', '금 액', '비 고'],
        ['버스비', '9,000원', '스쿨뱅킹 출금'],
        ['체험비', '6,000원', '^'],
        ['합 계', '15,000원', '<'],
      ],
    },
    '※ 멀미를 하는 학생은 미리 약을 먹고 등교합니다.',
  ],
  replySlip: [
    centred('참가 동의서', 'bold'),
    {
      rows: [
        ['번호', '이름', '참가', '불참'],
        ['', '', '', ''],
      ],
    },
  ],
});

const candidateForm = (): SampleLetter => ({
  title: '학생회 임원 후보자 등록 신청서',
  body: [
    {
      rows: [
        ['학년 반', '', '이 름', ''],
        ['희망 직책', '□ 회장   □ 부회장', '<', '<'],
        ['공 약', '', '<', '<'],
      ],
    },
    '위와 같이 학생회 임원 후보자로 등록합니다.',
  ],
});

/** It is written when it is first downloaded. */
function file(name: string, write: () => Uint8Array): PostFile {
  const written = once(write);
  return {
    name,
    get bytes() {
      return written();
    },
  };
}

export const DEMO_FILES = {
  counsellingHwp: file('학부모 상담 주간 안내.hwp', () =>
    writeHwp(counsellingLetter()),
  ),
  counsellingPdf: file('학부모 상담 주간 안내.pdf', () =>
    writePdf(counsellingLetter()),
  ),
  fieldTrip: file('현장체험학습 안내장.hwpx', () =>
    writeHwpx(fieldTripLetter()),
  ),
  candidateForm: file('후보자 등록 신청서.hwpx', () =>
    writeHwpx(candidateForm()),
  ),
  poster: file('가족 걷기 축제 포스터.png', () => drawPoster(FESTIVAL_CODE)),
};
