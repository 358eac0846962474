import type {Page} from '@staffroom/protocol';
import {z} from 'zod';

import {invalidField} from '../refusal';

/** Turns up to `limit + 1` rows into a page. The extra row only shows that there is another. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Row) => Item,
  cursorAfter: (row: Row) => string,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    next: last ? cursorAfter(last) : null,
  };
}

/** A cursor that holds the sort key of a page's last row. */
export const encodeSortKey = (...key: (string | number)[]) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

export function decodeSortKey<Key>(cursor: string, shape: z.ZodType<Key>) {
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    return shape.parse(JSON.parse(json));
  } catch {
    throw invalidField('cursor', 'Not a cursor of this list');
  }
}

/** For a list that runs from the highest number down: the number that the next page lies below. */
export const numberBelow = (cursor: string | undefined) =>
  cursor
    ? decodeSortKey(cursor, z.tuple([z.int()]))[0]
    : Number.MAX_SAFE_INTEGER;
