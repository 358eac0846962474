import {type Task, type TaskAction, hasRole} from '@staffroom/protocol';
import type {IconName} from 'src/components/text/Icon';
import {useDialog} from 'src/contexts/DialogContext';
import {useSheet} from 'src/contexts/SheetContext';
import {useAppNavigation} from 'src/navigation/useAppNavigation';

import {NoteForm} from './NoteForm';
import {PersonChoice} from './PersonChoice';
import type {Attempt} from './useAttempt';
import {type SendCommand, useTaskCommand} from './useTaskCommand';

/** Ticks and comments have their own place on the screen. */
export type ButtonName = Exclude<TaskAction, 'tick' | 'comment'> | 'copy';
export type TaskButton = {label: string; icon: IconName; onPress: () => void};

/** How each action looks, and what it asks before it is sent. */
export function useTaskButtons(
  task: Task,
  {attempt}: Attempt,
  markDone: (send: SendCommand) => void,
): Record<ButtonName, TaskButton> {
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const dialog = useDialog();
  const send = useTaskCommand(task);

  const sendNow = (action: 'accept' | 'approve' | 'cancel') =>
    void attempt(() => send({action}));

  const askForNote = (action: 'reject' | 'reopen', title: string) =>
    sheet.open({
      title,
      content: (
        <NoteForm
          taskId={task.id}
          action={action}
          send={send}
          onAnswered={sheet.close}
        />
      ),
    });

  const reassign = () =>
    sheet.open({
      title: 'Who should do it?',
      tall: true,
      content: (
        <PersonChoice
          verb="Reassign"
          // Someone who rejected it can be asked again.
          isEligible={({id}) =>
            id !== task.assigneeId || task.status === 'rejected'
          }
          onChosen={assigneeId => send({action: 'reassign', assigneeId})}
        />
      ),
    });

  const handOver = () =>
    sheet.open({
      title: 'Who should be in charge?',
      tall: true,
      content: (
        <PersonChoice
          verb="Hand over"
          isEligible={person =>
            hasRole(person, 'manager') && person.id !== task.creatorId
          }
          onChosen={creatorId => send({action: 'handOver', creatorId})}
        />
      ),
    });

  async function cancel() {
    const isSure = await dialog.confirm({
      title: 'Cancel this task?',
      message: `This cannot be undone.${task.repeat ? ' Later repeats are still made until you stop them.' : ''}`,
      confirmLabel: 'Cancel task',
      cancelLabel: 'Keep task',
      danger: true,
    });
    if (isSure) sendNow('cancel');
  }

  return {
    accept: {label: 'Accept', icon: 'check', onPress: () => sendNow('accept')},
    done: {label: 'Mark done', icon: 'check', onPress: () => markDone(send)},
    approve: {
      label: 'Approve',
      icon: 'check-all',
      onPress: () => sendNow('approve'),
    },
    reject: {
      label: 'Reject',
      icon: 'undo-variant',
      onPress: () => askForNote('reject', 'Reject this task'),
    },
    reopen: {
      label: 'Reopen',
      icon: 'restore',
      onPress: () => askForNote('reopen', 'Reopen this task'),
    },
    reassign: {
      label: 'Reassign',
      icon: 'account-switch-outline',
      onPress: reassign,
    },
    handOver: {
      label: 'Hand over to another manager',
      icon: 'account-tie-outline',
      onPress: handOver,
    },
    edit: {
      label: 'Edit',
      icon: 'pencil-outline',
      onPress: () => navigation.push('TaskEditor', {taskId: task.id}),
    },
    copy: {
      label: 'Copy task',
      icon: 'content-copy',
      onPress: () => navigation.push('TaskEditor', {copyOf: task.id}),
    },
    cancel: {
      label: 'Cancel task',
      icon: 'cancel',
      onPress: () => void cancel(),
    },
  };
}
