import type { Page } from "@/domain/wire/common";
import { NO_ID } from "@/server/db/database";
import { badField } from "./refusals";

/** Where a page ended: its last row's sort key (an instant or a number) and id. */
export interface Cursor {
  key: number;
  id: string;
}

const CURSOR = /^(\d{1,14})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

// Bounds that stand in for a cursor on a first page, so that one statement serves every page.
export const FROM_LOWEST: Cursor = { key: 0, id: NO_ID };
export const FROM_HIGHEST: Cursor = { key: 10 ** 14, id: NO_ID };

export function readCursor(cursor: string | undefined, firstPage: Cursor): Cursor {
  if (cursor === undefined) return firstPage;
  const [, key, id] = CURSOR.exec(cursor) ?? [];
  if (!key || !id) throw badField("cursor", "That cursor is not one of ours.");
  return { key: Number(key), id };
}

/** Makes a page from a query for `limit + 1` rows; the extra row shows that more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => Cursor,
  toItem: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const cursor = last && cursorOf(last);
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: cursor ? `${cursor.key}_${cursor.id}` : null,
  };
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
