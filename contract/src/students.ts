import { z } from 'zod';
import { unavailableReasonSchema } from './errors';
import { LIMITS } from './limits';
import { idSchema } from './lists';
import { lunchOfDaySchema } from './meals';
import { boardKindSchema, noticeSchema } from './notices';
import { followsClass, schoolSchema, schoolTypeSchema } from './schools';
import { typedLineSchema } from './text';

export const studentLabelSchema = typedLineSchema(1, LIMITS.labelLength);

export const studentEditSchema = z.object({
  label: studentLabelSchema,
  schoolId: idSchema,
  classId: idSchema.nullish(),
});
export type StudentEdit = z.infer<typeof studentEditSchema>;

export const newStudentSchema = studentEditSchema.extend({ id: idSchema });
export type NewStudent = z.infer<typeof newStudentSchema>;

export const subscriptionEditSchema = z.object({ pushEnabled: z.boolean() });

export const boardSummarySchema = z.object({
  kind: boardKindSchema,
  status: z.enum(['pending', 'ok', 'unavailable']),
  reason: unavailableReasonSchema.nullable(),
  /** Changes whenever a notice on the board does, so a phone knows when its copy is stale. */
  revision: z.int(),
  newestNotice: noticeSchema
    .pick({ id: true, title: true, postedAt: true })
    .nullable(),
  /** The notices that are unread unless the phone holds a read mark, newest first. */
  recentNoticeIds: z.array(z.string()),
});
export type BoardSummary = z.infer<typeof boardSummarySchema>;

/** Its `id` stays when the school gives the board a new id; `boardId` then changes. */
export const subscriptionSchema = boardSummarySchema.extend({
  id: z.string(),
  boardId: z.string(),
  pushEnabled: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const studentSchema = z.object({
  id: z.string(),
  label: z.string(),
  schoolId: z.string(),
  schoolType: schoolTypeSchema,
  classId: z.string().nullable(),
  className: z.string().nullable(),
  grade: z.int().nullable(),
  classNo: z.int().nullable(),
  /** The school year of the class's page. */
  schoolYear: z.int().nullable(),
  createdAt: z.string(),
  school: schoolSchema,
  subscriptions: z.array(subscriptionSchema),
  /** Today's, when the server already holds it. Null means ask for the meals. */
  lunch: lunchOfDaySchema.nullable(),
});
export type Student = z.infer<typeof studentSchema>;

export interface BoardUsage {
  classBoards: number;
  schoolBoards: number;
}

/** Twins in one class use two class slots; siblings at one middle school use one school slot. */
export function boardUsage(
  students: readonly Pick<Student, 'schoolId' | 'schoolType'>[],
): BoardUsage {
  const atSchoolBoards = students.filter(
    student => !followsClass(student.schoolType),
  );
  return {
    classBoards: students.length - atSchoolBoards.length,
    schoolBoards: new Set(atSchoolBoards.map(student => student.schoolId)).size,
  };
}
