import {zodResolver} from '@hookform/resolvers/zod';
import type {CalendarEvent, EventInput} from '@staffroom/protocol';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Button} from 'src/components/buttons/Button';
import {Banner} from 'src/components/feedback/Banner';
import {FormScreen} from 'src/components/layout/FormScreen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {useToast} from 'src/contexts/ToastContext';
import {useSubmit} from 'src/hooks/forms/useSubmit';
import {useIdempotencyKey} from 'src/hooks/requests/useIdempotencyKey';
import {useLeaveGuard} from 'src/hooks/ui/useLeaveGuard';
import {useAppNavigation} from 'src/navigation/useAppNavigation';
import {calendarApi, storeEvent} from 'src/redux/calendarApi';
import {useAppDispatch} from 'src/redux/hooks';

import {EventFields} from './EventFields';
import {blankValues, changesFrom, formSchema, valuesOf} from './formValues';

type Props = {edited?: CalendarEvent; day?: string};

export function EventForm({edited, day}: Props) {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const withKey = useIdempotencyKey();
  const [createEvent] = calendarApi.useCreateEventMutation();
  const [changeEvent] = calendarApi.useChangeEventMutation();
  const [opened] = useState(() =>
    edited ? valuesOf(edited) : blankValues(day),
  );
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: opened,
    shouldFocusError: false,
  });
  const {errors, isDirty, isSubmitting, submitCount} = form.formState;
  const markSaved = useLeaveGuard(isDirty);

  const save = (input: EventInput) =>
    edited
      ? changeEvent({
          id: edited.id,
          changes: changesFrom(opened, input),
        }).unwrap()
      : withKey(input, key => createEvent({input, key}).unwrap());

  const submit = useSubmit(form, async input => {
    const event = await save(input);
    dispatch(storeEvent(event));
    markSaved();
    toast.show(edited ? 'Changes saved' : 'Added to the calendar');
    if (edited) navigation.goBack();
    else navigation.replace('EventDetail', {eventId: event.id});
  });

  return (
    <FormScreen
      attempts={submitCount}
      header={
        <ScreenHeader
          title={edited ? 'Edit event' : 'New event'}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <>
          {!!errors.root?.message && (
            <Banner inset tone="danger" message={errors.root.message} />
          )}
          <Button
            label={edited ? 'Save changes' : 'Create event'}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }>
      <EventFields control={form.control} />
    </FormScreen>
  );
}
