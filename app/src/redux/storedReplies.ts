/** Android cannot read a stored value near 2 MB, and a character can take three bytes. */
const MAX_CHARACTERS = 400_000;
export const STORED_PAGES = 4;

interface CachedQuery {
  data?: unknown;
  fulfilledTimeStamp?: number;
}

const isPaged = (
  data: unknown,
): data is {pages: unknown[]; pageParams: unknown[]} =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

/** A reply, then ever shorter forms of it. */
const shortenings = (data: unknown) =>
  isPaged(data)
    ? data.pages
        .slice(0, STORED_PAGES)
        .map((_, last) => ({
          pages: data.pages.slice(0, last + 1),
          pageParams: data.pageParams.slice(0, last + 1),
        }))
        .reverse()
    : [data];

/** Stored before anything else, however long ago they were read. In rising order. */
const NEEDED_OFFLINE = [
  'events({})',
  'tasks({"view":"assignedByMe"})',
  'tasks({"view":"mine"})',
  'employeeOfMonth(undefined)',
  'taskCounts(undefined)',
  'pinnedAnnouncements(undefined)',
  'alertSettings(undefined)',
];

/** Positions go after 24 hours, and a closed app could not delete them. */
const NEVER_STORED = 'latestLocations(undefined)';

/** Home and one's own tasks, then the newest replies that fit, each as it last succeeded. */
export function repliesToStore(
  queries: Record<string, CachedQuery | undefined>,
) {
  const byNeed = Object.entries(queries).sort(
    ([keyA, a], [keyB, b]) =>
      NEEDED_OFFLINE.indexOf(keyB) - NEEDED_OFFLINE.indexOf(keyA) ||
      (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0),
  );
  const kept: Record<string, CachedQuery> = {};
  let room = MAX_CHARACTERS;
  for (const [key, query] of byNeed) {
    if (query?.data === undefined || key === NEVER_STORED) continue;
    for (const data of shortenings(query.data)) {
      const reply = {
        ...query,
        data,
        status: 'fulfilled',
        error: undefined,
        direction: undefined,
      };
      const size = key.length + JSON.stringify(reply).length;
      if (size > room) continue;
      kept[key] = reply;
      room -= size;
      break;
    }
  }
  return kept;
}
