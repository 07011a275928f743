import { z } from 'zod';
import type { Locale } from './devices';

export const boardKindSchema = z.enum([
  'classNotice',
  'schoolNotice',
  'homeLetter',
  'weeklyPlan',
]);
export type BoardKind = z.infer<typeof boardKindSchema>;

export const BOARD_KIND_NAMES: Record<Locale, Record<BoardKind, string>> = {
  ko: {
    classNotice: '알림장',
    schoolNotice: '공지사항',
    homeLetter: '가정통신문',
    weeklyPlan: '주간학습안내',
  },
  en: {
    classNotice: 'Class notice',
    schoolNotice: 'School notice',
    homeLetter: 'Home letter',
    weeklyPlan: 'Weekly plan',
  },
};

/** A school-wide board that a student may follow beside its class. */
export const schoolBoardSchema = z.object({
  id: z.string(),
  kind: boardKindSchema.exclude(['classNotice']),
  /** As the school's menu has it. */
  name: z.string(),
  /** Set where the school keeps a weekly plan board for each grade. */
  grade: z.int().nullable(),
});
export type SchoolBoard = z.infer<typeof schoolBoardSchema>;
