import {
  schoolYearAt,
  type SchoolType,
  type SeoulDate,
} from '@notice-board/contract';
import { range } from 'es-toolkit';
import { Board, type Calendar } from './board';
import type { Fault } from './faults';
import { usualMeals, type DayMeals } from './samples/meals';
import type { ENTRANCES } from './sites/entrances';

/** The documented markup; bare tables without class names; and lists of cards. */
export const SKINS = ['classic', 'plain', 'cards'] as const;
export type Skin = (typeof SKINS)[number];

export const PLATFORM_NAMES = [
  'usm',
  'ntt',
  'boardCnts',
  'boardCntsIncheon',
  'dggb',
] as const;
type PlatformName = (typeof PLATFORM_NAMES)[number];

export const WEEKLY_PLANS = '주간학습안내';

export interface SchoolPlan {
  name: string;
  type: SchoolType;
  platform?: PlatformName;
  skin?: Skin;
  district?: string;
  phone?: string;
  /** The labels of the classes under each heading. */
  classes?: Record<string, string[]>;
  /** One board whose titles name the grade, or a board labelled `3학년` for each. */
  weeklyPlans?: 'oneBoard' | 'byGrade';
}

export interface ClassPage {
  code: string;
  heading: string;
  label: string;
  year: number;
  membersOnly?: boolean;
  /** The notice board, then one that holds pupils' writing. */
  boards: Board[];
}

export class School {
  readonly name: string;
  readonly type: SchoolType;
  readonly id: string;
  readonly site: string;
  readonly phone: string;
  readonly address: string;
  readonly homepageUrl: string;
  platform: PlatformName;
  skin: Skin;
  encoding: 'utf-8' | 'euc-kr' = 'utf-8';
  entrance: keyof typeof ENTRANCES = 'script';
  /** For ntt: a table of the week, or a calendar with these words for breakfast, lunch and dinner. */
  mealCalendarLabels?: string[];
  /** For ntt: a class's address has no year, and passes to the next year's class. */
  reusesClassAddresses = false;
  /** For dggb: the board that each visitor opened last. Clear it to end their sessions. */
  readonly sessions = new Map<string, number>();
  fault?: Fault;
  /** What the address of a deleted post answers, in place of a page that says so. */
  deletedPostFault?: Fault;
  /** The decoys come first, as they may on a real site. */
  boards: Board[];
  classes: ClassPage[] = [];
  mealsOn: (date: SeoulDate) => DayMeals;

  constructor(
    private readonly plan: SchoolPlan,
    readonly number: number,
    origin: string,
    private readonly calendar: Calendar,
  ) {
    ({
      name: this.name,
      type: this.type,
      platform: this.platform = 'usm',
      skin: this.skin = 'classic',
    } = plan);
    this.id = String(9_900_000 + number);
    this.site = `school${number}`;
    // No exchange starts with 999, so a tap on Call reaches nobody.
    this.phone = plan.phone ?? `063-999-${1000 + number}`;
    this.address = `전북특별자치도 ${plan.district ?? '가람시'} 배움로 ${number}`;
    this.homepageUrl = `${origin}/${this.site}`;
    this.boards = [
      '방과후공지',
      '가정통신문(교육청)',
      '공지사항',
      '가정통신문',
      '가정통신문 2020 이전',
      '급식소식',
      ...(plan.weeklyPlans === 'oneBoard' ? [WEEKLY_PLANS] : []),
      ...(plan.weeklyPlans === 'byGrade'
        ? range(1, 7).map(grade => `${grade}학년`)
        : []),
    ].map(label => new Board(label, calendar));
    this.mealsOn = date => usualMeals(date, this.type === 'high');
    this.openSchoolYear(schoolYearAt(calendar.now()));
  }

  openSchoolYear(year: number): void {
    const pad = (index: number): string => String(index + 1).padStart(2, '0');
    const pages = Object.entries(this.plan.classes ?? {}).flatMap(
      ([heading, labels], slot) =>
        labels.map((label, index) => ({
          code: `G0202${pad(slot)}${pad(index)}`,
          heading,
          label,
          year,
          boards: ['알림장', '우리들 이야기'].map(
            name => new Board(name, this.calendar),
          ),
        })),
    );
    this.classes.unshift(...pages);
  }

  classPage(name: string): ClassPage | undefined {
    return this.classes.find(
      ({ heading, label }) => name === label || name === `${heading} ${label}`,
    );
  }

  /** A school board by its label, or a class's notice board by the class's name. */
  board(name: string): Board {
    const board =
      this.boards.find(({ label }) => label === name) ??
      this.classPage(name)?.boards[0];
    if (!board) {
      throw new Error(`${this.name} has no board for ${name}.`);
    }
    return board;
  }

  boardWithId(id: number): { board: Board; classPage?: ClassPage } | undefined {
    const classPage = this.classes.find(page =>
      page.boards.some(board => board.id === id),
    );
    const board = (classPage ?? this).boards.find(
      candidate => candidate.id === id,
    );
    return board && { board, classPage };
  }
}
