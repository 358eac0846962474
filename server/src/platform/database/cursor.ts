import type {Db, Tables} from './tables';

/** A place in the database's history. */
interface Cursor {
  epoch: string;
  version: number;
  /** Set while a new device is still being sent the records from before its first request. */
  eventsAfter?: number;
}

export const formatCursor = ({epoch, version, eventsAfter = 0}: Cursor) =>
  eventsAfter > version
    ? `${epoch}.${version}.${eventsAfter}`
    : `${epoch}.${version}`;

export function parseCursor(text = ''): Cursor | undefined {
  const [, epoch, version, eventsAfter = 0] =
    /^([\w-]+)\.(\d{1,16})(?:\.(\d{1,16}))?$/.exec(text) ?? [];
  return epoch
    ? {epoch, version: Number(version), eventsAfter: Number(eventsAfter)}
    : undefined;
}

/** False after a restore from a backup that was made before the cursor was given out. */
export async function isInHistory(
  db: Db,
  cursor: Cursor,
  head: Tables['counter'],
) {
  const reached = Math.max(cursor.version, cursor.eventsAfter ?? 0);
  if (cursor.epoch === head.epoch) return reached <= head.version;
  const past = await db
    .selectFrom('pastEpochs')
    .select('lastVersion')
    .where('epoch', '=', cursor.epoch)
    .executeTakeFirst();
  return past !== undefined && reached <= past.lastVersion;
}
