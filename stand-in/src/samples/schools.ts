import { followsClass, type SeoulDate } from '@notice-board/contract';
import { range } from 'es-toolkit';
import type { School, SchoolPlan } from '../school';
import { fillBoard, SAMPLES } from './posts';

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
  },
  nttElementary: {
    name: '누리초등학교',
    type: 'elementary',
    platform: 'ntt',
    district: '누리군',
    classes: numberedClasses(6, 2, false),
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
} satisfies Record<string, SchoolPlan>;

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
  if (!followsClass(school.type)) {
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
  }
  return school;
}
