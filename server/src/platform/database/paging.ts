import type {Page} from '@staffroom/protocol';
import type {z} from 'zod';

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
    const json = Buffer.from(cursor, 'base64url')
      .toString()
      .replaceAll('\\u0000', '');
    return shape.parse(JSON.parse(json));
  } catch {
    throw invalidField('cursor', 'Not a cursor of this list');
  }
}
