import type {CalendarEvent} from '@staffroom/protocol';
import type {ReactNode} from 'react';
import {failureOf} from 'src/apis/ApiError';
import {Screen} from 'src/components/layout/Screen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {ReadState} from 'src/components/lists/ReadState';
import {useAppNavigation} from 'src/navigation/useAppNavigation';
import {calendarApi, selectEvent} from 'src/redux/calendarApi';
import {useAppSelector} from 'src/redux/hooks';

type Props = {eventId: string; children: (event: CalendarEvent) => ReactNode};

/** Keeps an event fresh, and stands in for its screen while there is none to show. */
export function WithEvent({eventId, children}: Props) {
  const navigation = useAppNavigation();
  const query = calendarApi.useEventQuery(eventId);
  const event = useAppSelector(state => selectEvent(state, eventId));
  const isGone = !!query.error && failureOf(query.error).code === 'not_found';
  if (event && !isGone) return children(event);
  return (
    <Screen>
      <ScreenHeader title="Event" onBack={() => navigation.goBack()} />
      <ReadState
        query={query}
        isKnown={isGone}
        empty={{
          icon: 'calendar-remove-outline',
          title: 'This event is not in your calendar',
          message: 'You may no longer be invited. Go back to see what is on.',
        }}
      />
    </Screen>
  );
}
