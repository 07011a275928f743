import { z } from 'zod';

export const storedNoticeSchema = z.looseObject({
  id: z.string(),
  boardId: z.string(),
  title: z.string(),
  preview: z.string(),
  postedAt: z.string(),
  order: z.string(),
  version: z.number(),
  contentKey: z.string(),
  bodyHtml: z.string(),
  bodyText: z.string(),
  links: z.array(z.string()),
  attachments: z.array(z.looseObject({ name: z.string(), url: z.string() })),
  earlier: z.array(z.looseObject({ contentKey: z.string() })),
});

export const keptNoticeSchema = z.looseObject({
  notice: storedNoticeSchema,
  studentId: z.string(),
  keptAt: z.number(),
  keptKey: z.string(),
  remindAt: z.number().nullable(),
  revision: z.number().optional(),
});

export const firstPageSchema = z.looseObject({
  ids: z.array(z.string()),
  nextCursor: z.string().optional(),
});

export const revisionSchema = z.number();

export const mealWeekSchema = z.looseObject({
  items: z.array(
    z.looseObject({
      date: z.string(),
      mealType: z.string(),
      dishes: z.array(z.string()),
      dishAllergens: z.array(z.array(z.number())),
    }),
  ),
  fetchedAt: z.string(),
  expiresAt: z.string(),
});
