import type {ScreenProps} from 'src/navigation/types';

import {WithEvent} from '../WithEvent';
import {EventDetail} from './EventDetail';

export function EventDetailScreen({route}: ScreenProps<'EventDetail'>) {
  return (
    <WithEvent eventId={route.params.eventId}>
      {event => <EventDetail key={event.id} event={event} />}
    </WithEvent>
  );
}
