import { z } from 'zod';
import { LIMITS } from './limits';
import { typedLineSchema } from './text';

export const schoolTypeSchema = z.enum([
  'kindergarten',
  'elementary',
  'special',
  'middle',
  'high',
]);
export type SchoolType = z.infer<typeof schoolTypeSchema>;

/** Middle and high school students follow the school's boards; all others follow one class. */
export function followsClass(type: SchoolType): boolean {
  return type !== 'middle' && type !== 'high';
}

export const schoolSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: schoolTypeSchema,
  /** Empty when the directory has no usable number. */
  phone: z.string(),
  /** Empty when the directory has no usable address. */
  homepageUrl: z.string(),
  regionCode: z.string(),
  address: z.string(),
  district: z.string(),
});
export type School = z.infer<typeof schoolSchema>;

export const schoolQuerySchema = z.object({
  q: typedLineSchema(LIMITS.schoolQueryMinLength, LIMITS.queryMaxLength),
  type: schoolTypeSchema.optional(),
});
export type SchoolQuery = z.infer<typeof schoolQuerySchema>;

export const schoolClassSchema = z.object({
  id: z.string(),
  /** Unique within the school: `3학년 2반`, `햇살반`, `중학교 1학년 1반`. */
  name: z.string(),
  grade: z.int().nullable(),
  classNo: z.int().nullable(),
  schoolYear: z.int(),
});
export type SchoolClass = z.infer<typeof schoolClassSchema>;
