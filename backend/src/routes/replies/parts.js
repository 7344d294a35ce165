// What reply schemas and list queries are made of.
import { line } from '@tenant-housing/common/rules/inputs/fields';
import { LIMITS } from '@tenant-housing/common/rules/limits';
import { z } from 'zod';

export const text = z.string();
export const maybeText = z.string().nullable();
export const count = z.number();

/** A boolean that the database keeps as 0 or 1. */
export const flag = z.coerce.boolean();

/** A value that the database keeps as JSON text. */
export const stored = (schema) =>
  z.preprocess((value) => (typeof value === 'string' ? JSON.parse(value) : value), schema);

export const photoKeyList = stored(z.array(text));

export const listOf = (item) => z.object({ items: z.array(item), next: maybeText });

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(LIMITS.page).default(50),
  after: z.string().max(4000).optional(),
});

export const queryFlag = z.stringbool({ truthy: ['true'], falsy: ['false'] }).optional();

export const searchQuery = pageQuery.extend({ q: line(LIMITS.name, 0).optional() });
