import type {ReactElement} from 'react';
import {useNow} from 'src/hooks/ui/useNow';

import {DayHeading} from '../list/DayHeading';
import {EventList} from '../list/EventList';
import {MonthGrid} from './MonthGrid';
import {useMonth} from './useMonth';

type Props = {
  day: Date;
  onChoose: (day: Date) => void;
  allShifts: boolean;
  header: ReactElement;
  emptyHint?: string;
};

export function MonthView({
  day,
  onChoose,
  allShifts,
  header,
  emptyHint = 'Tap a day with a mark to see what is on.',
}: Props) {
  const now = useNow();
  const {marks, ...list} = useMonth(day, allShifts, now);
  return (
    <EventList
      {...list}
      compact
      now={now}
      header={
        <>
          {header}
          <MonthGrid chosen={day} onChoose={onChoose} marks={marks} now={now} />
          <DayHeading day={day} now={now} />
        </>
      }
      empty={{
        title: 'Nothing on this day',
        message: emptyHint,
      }}
    />
  );
}
