import {startOfDay} from 'date-fns';
import {type ReactElement, useMemo} from 'react';
import {useNow} from 'src/hooks/ui/useNow';
import {UPCOMING, calendarApi, eventsIn} from 'src/redux/calendarApi';

import {EventList} from './EventList';
import {agendaRows} from './rows';

export const NOTHING_COMING = {
  title: 'Nothing coming up',
  message: 'Your shifts, meetings and team events will appear here.',
};

type Props = {allShifts: boolean; header: ReactElement; emptyHint?: string};

export function Agenda({
  allShifts,
  header,
  emptyHint = NOTHING_COMING.message,
}: Props) {
  const now = useNow();
  const today = startOfDay(now).getTime();
  const query = calendarApi.useEventsInfiniteQuery(
    allShifts ? {allShifts} : UPCOMING,
  );
  const {currentData: list, hasNextPage} = query;
  const rows = useMemo(
    () => agendaRows(eventsIn(list), today, hasNextPage),
    [list, today, hasNextPage],
  );
  return (
    <EventList
      rows={rows}
      query={query}
      isKnown={!!list}
      now={now}
      header={header}
      empty={{...NOTHING_COMING, message: emptyHint}}
    />
  );
}
