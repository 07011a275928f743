import { z } from 'zod';

export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodOptional<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,100}$/, 'must be 1 to 100 letters, digits, - or _');

export const idParamsSchema = z.object({ id: idSchema });
