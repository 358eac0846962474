/** Android cannot read a stored value near 2 MB, and a character can take three bytes. */
const MAX_CHARACTERS = 400_000;
const MAX_PAGES = 4;

interface CachedQuery {
  data?: unknown;
  fulfilledTimeStamp?: number;
}

const isPaged = (
  data: unknown,
): data is {pages: unknown[]; pageParams: unknown[]} =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const firstPages = (data: unknown) =>
  isPaged(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGES),
        pageParams: data.pageParams.slice(0, MAX_PAGES),
      }
    : data;

/** The newest replies that fit, each as it last succeeded, whatever has failed or begun since. */
export function repliesToStore(
  queries: Record<string, CachedQuery | undefined>,
) {
  const newestFirst = Object.entries(queries).sort(
    ([, a], [, b]) =>
      (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0),
  );
  const kept: Record<string, CachedQuery> = {};
  let room = MAX_CHARACTERS;
  for (const [key, query] of newestFirst) {
    if (query?.data === undefined) continue;
    const reply = {
      ...query,
      data: firstPages(query.data),
      status: 'fulfilled',
      error: undefined,
      direction: undefined,
    };
    const size = key.length + JSON.stringify(reply).length;
    if (size > room) continue;
    kept[key] = reply;
    room -= size;
  }
  return kept;
}
