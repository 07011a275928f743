import { addDays, weekStart, type SeoulDate } from '@notice-board/contract';
import { range } from 'es-toolkit';
import { WEEKLY_PLANS, type School, type SchoolPlan } from '../school';
import { fillBoard, SAMPLES, typedBody } from './posts';

export function numberedClasses(
  grades: number,
  perGrade: number,
  labelsHaveGrade = true,
): Record<string, string[]> {
  return Object.fromEntries(
    range(1, grades + 1).map(grade => [
      `${grade}학년`,
      range(1, perGrade + 1).map(
        no => `${labelsHaveGrade ? `${grade}학년 ` : ''}${no}반`,
      ),
    ]),
  );
}

export const SCHOOL_PLANS = {
  elementary: {
    name: '가람초등학교',
    type: 'elementary',
    classes: { 병설유치원: ['햇살반', '새싹반'], ...numberedClasses(6, 3) },
    weeklyPlans: 'oneBoard',
  },
  nttElementary: {
    name: '누리초등학교',
    type: 'elementary',
    platform: 'ntt',
    district: '누리군',
    classes: numberedClasses(6, 2, false),
    weeklyPlans: 'byGrade',
  },
  kindergarten: {
    name: '도담유치원',
    type: 'kindergarten',
    skin: 'cards',
    classes: { '우리 반': ['꽃잎반', '열매반', '만3~5세 무지개반'] },
  },
  special: {
    name: '한울학교',
    type: 'special',
    skin: 'plain',
    phone: '',
    classes: Object.fromEntries(
      ['초등학교', '중학교', '고등학교'].map(course => [
        course,
        ['1학년 1반', '2학년 1반'],
      ]),
    ),
  },
  middle: { name: '가람중학교', type: 'middle' },
  otherMiddle: {
    name: '누리중학교',
    type: 'middle',
    platform: 'ntt',
    district: '누리군',
  },
  high: {
    name: '미리내고등학교',
    type: 'high',
    platform: 'ntt',
    skin: 'plain',
  },
  classlessElementary: {
    name: '솔내초등학교',
    type: 'elementary',
    platform: 'ntt',
    weeklyPlans: 'oneBoard',
  },
  boardCntsMiddle: {
    name: '산마루중학교',
    type: 'middle',
    platform: 'boardCnts',
  },
  boardCntsElementary: {
    name: '갯마을초등학교',
    type: 'elementary',
    platform: 'boardCntsIncheon',
    weeklyPlans: 'byGrade',
  },
  dggbMiddle: { name: '여울중학교', type: 'middle', platform: 'dggb' },
} satisfies Record<string, SchoolPlan>;

/** This week's plan for each grade, posted on the Friday before. */
function postWeeklyPlans({ boards }: School, today: SeoulDate): void {
  const sunday = weekStart(today);
  const [month, day] = addDays(sunday, 1).split('-').slice(1).map(Number);
  for (const grade of range(1, 7)) {
    boards
      .find(({ label }) => [WEEKLY_PLANS, `${grade}학년`].includes(label))
      ?.post({
        title: `${grade}학년 ${month}월 ${day}일 주간학습안내`,
        body: typedBody(
          '월: 국어, 수학, 체육\n화: 과학, 음악 (리코더)\n수: 국어, 미술 (색연필)\n목: 수학, 사회\n금: 창의적 체험활동',
        ),
        date: addDays(sunday, -2),
      });
  }
}

export function fillSchool(
  school: School,
  today: SeoulDate,
  postsPerBoard: number,
): School {
  for (const {
    heading,
    boards: [notices, pupilsWriting],
  } of school.classes) {
    if (notices) {
      fillBoard(
        notices,
        (school.name + heading).includes('유치원')
          ? SAMPLES.kindergartenNotices
          : SAMPLES.classNotices,
        today,
        postsPerBoard,
      );
    }
    pupilsWriting?.post({ title: '나의 꿈 이야기', author: '박하늘' });
  }
  fillBoard(
    school.board('공지사항'),
    SAMPLES.schoolNotices,
    today,
    postsPerBoard,
  );
  fillBoard(
    school.board('가정통신문'),
    SAMPLES.homeLetters,
    today,
    postsPerBoard,
  );
  if (postsPerBoard > 0) {
    postWeeklyPlans(school, today);
  }
  return school;
}
