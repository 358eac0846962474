import {zodResolver} from '@hookform/resolvers/zod';
import {LIMITS} from '@staffroom/protocol';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Button} from 'src/components/buttons/Button';
import {FormTextField} from 'src/components/inputs/FormTextField';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import {useAppDispatch} from 'src/redux/hooks';
import {type NoteAction, noteTyped} from 'src/redux/taskWork/taskWorkSlice';

import {ActionProblem} from './ActionProblem';
import {NOTES} from './notes';
import {useAttempt} from './useAttempt';
import type {SendCommand} from './useTaskCommand';
import {useTaskWork} from './useTaskWork';

type Props = {
  taskId: string;
  action: NoteAction;
  send: SendCommand;
  /** The server has taken the action, or said that the task has moved on. */
  onAnswered?: () => void;
};

/** What is typed here is stored until it is sent, so it outlives a closed sheet and a restart. */
export function NoteForm({taskId, action, send, onAnswered}: Props) {
  const {schema, field, button} = NOTES[action];
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const {place, notes} = useTaskWork(taskId);
  const {attempt, isBusy, problem} = useAttempt();
  const {control, handleSubmit, reset} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {note: notes[action] ?? ''},
  });
  const typed = useWatch({control, name: 'note'});
  useEffect(() => {
    dispatch(noteTyped({...place, action, note: typed}));
  }, [dispatch, place, action, typed]);

  const submit = handleSubmit(async ({note}) => {
    if (await send({action, note})) {
      dispatch(noteTyped({...place, action, note: ''}));
      reset({note: ''});
    }
    onAnswered?.();
  });

  // The task's own buttons, just beneath a comment, already say that they need a connection.
  const isWaiting = action === 'comment' && offline;

  return (
    <>
      <FormTextField
        {...field}
        hint={
          isWaiting
            ? 'Kept on this device. Send it when you are back online.'
            : field.hint
        }
        control={control}
        name="note"
        multiline
        readOnly={isBusy}
        limit={LIMITS.taskNote}
      />
      {(action !== 'comment' || typed !== '') && (
        <>
          {!isWaiting && <ActionProblem problem={problem} />}
          <Button
            {...button}
            loading={isBusy}
            disabled={offline}
            onPress={() => void attempt(submit)}
          />
        </>
      )}
    </>
  );
}
