import { z } from 'zod';
import { boardKindSchema } from './boards';
import { deviceRegistrationSchema, quietHoursSchema } from './devices';
import { unavailableReasonSchema } from './errors';
import { isForGrade } from './grades';
import { LIMITS } from './limits';
import { idSchema } from './lists';
import { lunchOfDaySchema } from './meals';
import { noticeSchema } from './notices';
import { followsClass, schoolSchema, schoolTypeSchema } from './schools';
import { isMuted } from './search';
import { typedLineSchema } from './text';

export const studentLabelSchema = typedLineSchema(1, LIMITS.labelLength);

export const alertChoiceSchema = z.object({
  pushEnabled: z.boolean(),
  /** A title that holds one does not alert, count as unread or head the card. */
  mutedWords: z
    .array(typedLineSchema(1, LIMITS.mutedWordLength))
    .max(LIMITS.mutedWords),
});
export type AlertChoice = z.infer<typeof alertChoiceSchema>;

export const studentEditSchema = z.object({
  label: studentLabelSchema,
  schoolId: idSchema,
  classId: idSchema.nullish(),
  /** The year that the class had when it was picked, for sites that use one class page for every year. */
  schoolYear: z.int().min(2000).max(2099).nullish(),
  /** When left out, an edited student keeps its extra boards at the same school. */
  extraBoardIds: z.array(idSchema).max(LIMITS.extraBoards).optional(),
  /** For a student with no class, so that the weekly plans of other grades are left out. */
  grade: z.int().min(1).max(6).nullish(),
  /** A kind that is left out keeps the student's earlier choice. */
  alerts: z
    .partialRecord(boardKindSchema, alertChoiceSchema.partial())
    .optional(),
  /** For a student that is being restored: a new subscription of the kind counts as followed since then. */
  followedAt: z
    .partialRecord(boardKindSchema, z.iso.datetime({ offset: true }))
    .optional(),
  /** With `followedAt`: when the phone last found the student on the server. Such a subscription is alerted to the posts from that day on. */
  heardAt: z.iso.datetime({ offset: true }).optional(),
});
export type StudentEdit = z.infer<typeof studentEditSchema>;

export const newStudentSchema = studentEditSchema.extend({ id: idSchema });
export type NewStudent = z.infer<typeof newStudentSchema>;

export const subscriptionEditSchema = alertChoiceSchema
  .partial()
  .refine(edit => edit.pushEnabled !== undefined || edit.mutedWords, {
    path: ['pushEnabled'],
    error: 'give pushEnabled, mutedWords or both',
  });

export const boardSummarySchema = z.object({
  kind: boardKindSchema,
  status: z.enum(['pending', 'ok', 'unavailable']),
  reason: unavailableReasonSchema.nullable(),
  /** Changes whenever a notice on the board does, so a phone knows when its copy is stale. */
  revision: z.int(),
  newestNotice: noticeSchema
    .pick({
      id: true,
      title: true,
      postedAt: true,
      preview: true,
      edited: true,
      order: true,
    })
    .nullable(),
  /** The notices that are unread unless the phone holds a read mark, newest first. */
  recentNoticeIds: z.array(z.string()),
  /** The same notices, with what a read mark must match. */
  recentNotices: z.array(
    noticeSchema.pick({
      id: true,
      version: true,
      contentKey: true,
      order: true,
    }),
  ),
});
export type BoardSummary = z.infer<typeof boardSummarySchema>;

export const subscriptionSchema = boardSummarySchema.extend({
  id: z.string(),
  boardId: z.string(),
  ...alertChoiceSchema.shape,
  /** A school-wide board that the parent chose. It uses no slot. */
  extra: z.boolean(),
  /** On a weekly plan board for all grades: titles that are not for this grade are left out. */
  onlyGrade: z.int().nullable(),
  followedAt: z.string(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export type TitleFilter = Pick<Subscription, 'mutedWords' | 'onlyGrade'>;

/** Whether a title may alert, count as unread and head the card. */
export function passesFilter(
  title: string,
  { mutedWords, onlyGrade }: TitleFilter,
): boolean {
  return !isMuted(title, mutedWords) && isForGrade(title, onlyGrade);
}

export const studentSchema = z.object({
  id: z.string(),
  label: z.string(),
  schoolId: z.string(),
  schoolType: schoolTypeSchema,
  classId: z.string().nullable(),
  className: z.string().nullable(),
  grade: z.int().nullable(),
  classNo: z.int().nullable(),
  /** The school year in which the class was picked. */
  schoolYear: z.int().nullable(),
  createdAt: z.string(),
  school: schoolSchema,
  subscriptions: z.array(subscriptionSchema),
  /** Today's, when the server already holds it. Null means ask for the meals. */
  lunch: lunchOfDaySchema.nullable(),
});
export type Student = z.infer<typeof studentSchema>;

export const homeSchema = z.object({
  items: z.array(studentSchema),
  /** The server's copy of the phone's other choices, which a restore can take back. */
  device: deviceRegistrationSchema
    .pick({ pushToken: true, locale: true })
    .extend({ quietHours: quietHoursSchema }),
});
export type Home = z.infer<typeof homeSchema>;

export interface BoardUsage {
  classBoards: number;
  schoolBoards: number;
}

/** Twins in one class use two class slots; siblings at one middle school use one school slot. */
export function boardUsage(
  students: readonly Pick<Student, 'schoolId' | 'schoolType' | 'classId'>[],
): BoardUsage {
  const atSchoolBoards = students.filter(
    student => !followsClass(student.schoolType),
  );
  return {
    classBoards: students.filter(student => student.classId).length,
    schoolBoards: new Set(atSchoolBoards.map(student => student.schoolId)).size,
  };
}
