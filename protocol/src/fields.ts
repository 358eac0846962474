import {z} from 'zod';

import {LIMITS} from './limits';
import {optionalText} from './text';

export const idField = z.string().regex(/^[\w-]{1,64}$/, 'Not a valid id');
export const idParams = z.object({id: idField});

export const timeField = z.iso.datetime({
  offset: true,
  error: 'Give a date and time with its zone, such as 2027-01-31T09:00:00Z',
});

/** A yes or no in a query string. */
export const flagParam = z.stringbool();

export const searchField = optionalText('Search', LIMITS.searchQuery);

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.pageSize)
    .default(50),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item), next: z.string().nullable()});

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export const emptyReply = z.object({});
