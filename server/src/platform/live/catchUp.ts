import type {SyncPage} from '@staffroom/protocol';

import {formatCursor, isInHistory, parseCursor} from '../database/cursor';
import type {Db} from '../database/tables';
import type {ChangeSource} from '../feature';

const CHANGES_PER_SOURCE = 200;

/** One page of all that changed for a user since their cursor, from every feature, in order. */
export async function catchUp(
  db: Db,
  sources: ChangeSource[],
  userId: string,
  cursorText: string | undefined,
): Promise<SyncPage> {
  const head = await db
    .selectFrom('counter')
    .selectAll()
    .executeTakeFirstOrThrow();
  const given = parseCursor(cursorText);
  const known =
    given && (await isInHistory(db, given, head)) ? given : undefined;
  const after = known?.version ?? 0;
  // Versions jump ahead of a lost history, so all that happened since a restore lies above its cursors.
  const eventsAfter = Math.min(
    head.version,
    given ? Math.max(given.version, given.eventsAfter ?? 0) : Infinity,
  );

  const range = {
    userId,
    after,
    eventsAfter,
    upTo: head.version,
    limit: CHANGES_PER_SOURCE + 1,
  };
  const lists =
    after === head.version
      ? []
      : await Promise.all(sources.map(source => source(db, range)));
  // The page ends just before the first change that some source had no room for.
  const end = Math.min(
    head.version,
    ...lists.map(list => (list[CHANGES_PER_SOURCE]?.version ?? Infinity) - 1),
  );

  return {
    reset: known ? null : {messagesAfterId: String(eventsAfter)},
    frames: lists
      .flat()
      .filter(change => change.version <= end)
      .sort((one, other) => one.version - other.version)
      .map(change => change.frame),
    cursor: formatCursor({epoch: head.epoch, version: end, eventsAfter}),
    more: end < head.version,
  };
}
