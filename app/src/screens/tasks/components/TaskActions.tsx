import {type Task, type TaskAction, allowedActions} from '@staffroom/protocol';
import {useState} from 'react';
import {Button} from 'src/components/buttons/Button';
import {Banner} from 'src/components/feedback/Banner';
import {ScreenFooter} from 'src/components/layout/ScreenFooter';
import {useSheet} from 'src/contexts/SheetContext';
import {NEEDS_CONNECTION} from 'src/helpers/problemLabel';
import {useMe} from 'src/hooks/account/useMe';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import {useLeaveGuard} from 'src/hooks/ui/useLeaveGuard';

import {useTaskCommand} from '../hooks/useTaskCommand';
import {RejectForm} from './RejectForm';

type Props = {task: Task};

export function TaskActions({task}: Props) {
  const actions = allowedActions(task, useMe());
  const offline = useIsOffline();
  const sheet = useSheet();
  const {send, isSending, problem} = useTaskCommand(task.id);
  // Held here, so that a reason outlives a sheet that was swiped away.
  const [reason, setReason] = useState('');
  useLeaveGuard(reason.trim() !== '' && actions.includes('reject'));

  if (actions.length === 0) return null;

  const buttons: Record<TaskAction, {label: string; onPress: () => void}> = {
    accept: {
      label: 'Accept',
      onPress: () => void send({action: 'accept', version: task.version}),
    },
    reject: {
      label: 'Reject',
      onPress: () =>
        sheet.open({
          title: 'Reject this task',
          content: (
            <RejectForm task={task} draft={reason} onDraft={setReason} />
          ),
        }),
    },
  };

  return (
    <ScreenFooter>
      {offline ? (
        <Banner inset message={NEEDS_CONNECTION} />
      ) : (
        !!problem && <Banner inset tone="danger" message={problem} />
      )}
      {actions.map((action, index) => (
        <Button
          key={action}
          {...buttons[action]}
          variant={index === 0 ? 'primary' : 'secondary'}
          loading={isSending && index === 0}
          disabled={offline || (isSending && index > 0)}
        />
      ))}
    </ScreenFooter>
  );
}
