import type {Task, TaskAction, TaskEvent} from '@staffroom/protocol';
import {Button} from 'src/components/buttons/Button';
import {useAppDispatch} from 'src/redux/hooks';
import {noteTyped} from 'src/redux/taskWork/taskWorkSlice';

import {Callout} from './Callout';
import {NOTES, NOTE_ACTIONS} from './notes';
import {useTaskWork} from './useTaskWork';

type Props = {task: Task; actions: TaskAction[]; events?: TaskEvent[]};

/** Why the task came back, and anything typed for an action that is no longer possible. */
export function TaskNotices({task, actions, events = []}: Props) {
  const dispatch = useAppDispatch();
  const {place, notes} = useTaskWork(task.id);
  const resumption = events
    .filter(({action}) => action === 'reopen' || action === 'accept')
    .at(-1);
  const stranded = NOTE_ACTIONS.flatMap(action => {
    const note = notes[action]?.trim();
    const hasArrived = events.some(
      event => event.action === action && event.note === note,
    );
    return note && !actions.includes(action) && !hasArrived
      ? {action, note}
      : [];
  });

  return (
    <>
      {task.status === 'rejected' && !!task.rejectReason && (
        <Callout title="Why it was rejected" text={task.rejectReason} />
      )}
      {task.status === 'accepted' && resumption?.action === 'reopen' && (
        <Callout
          title="Reopened"
          text={resumption.note || 'It needs another look.'}
        />
      )}
      {stranded.map(({action, note}) => (
        <Callout
          key={action}
          title={`Your ${NOTES[action].field.label.toLowerCase()} was not sent`}
          text={note}>
          <Button
            compact
            variant="text"
            label="Discard it"
            onPress={() => dispatch(noteTyped({...place, action, note: ''}))}
          />
        </Callout>
      ))}
    </>
  );
}
