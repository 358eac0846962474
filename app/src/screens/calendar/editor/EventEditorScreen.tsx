import type {ScreenProps} from 'src/navigation/types';

import {WithEvent} from '../WithEvent';
import {EventForm} from './EventForm';

export function EventEditorScreen({
  route: {params: {eventId, day} = {}},
}: ScreenProps<'EventEditor'>) {
  if (!eventId) return <EventForm day={day} />;
  return (
    <WithEvent eventId={eventId}>
      {event => <EventForm edited={event} />}
    </WithEvent>
  );
}
