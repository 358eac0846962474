import {zodResolver} from '@hookform/resolvers/zod';
import {LIMITS, type Task, rejectionSchema} from '@staffroom/protocol';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Button} from 'src/components/buttons/Button';
import {Banner} from 'src/components/feedback/Banner';
import {FormTextField} from 'src/components/inputs/FormTextField';
import {useSheet} from 'src/contexts/SheetContext';

import {useTaskCommand} from '../hooks/useTaskCommand';

type Props = {task: Task; draft: string; onDraft: (reason: string) => void};

export function RejectForm({task, draft, onDraft}: Props) {
  const sheet = useSheet();
  const {send, isSending, problem} = useTaskCommand(task.id);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: {note: draft},
  });
  const typed = useWatch({control, name: 'note'});
  useEffect(() => onDraft(typed), [onDraft, typed]);

  const submit = handleSubmit(async ({note}) => {
    if (await send({action: 'reject', note, version: task.version}))
      sheet.close();
  });

  return (
    <>
      <FormTextField
        control={control}
        name="note"
        label="Reason"
        placeholder="Why can’t you take it on?"
        hint="The team can read this in the task’s history."
        multiline
        limit={LIMITS.taskNote}
      />
      {!!problem && <Banner inset tone="danger" message={problem} />}
      <Button
        label="Reject task"
        variant="danger"
        loading={isSending}
        onPress={submit}
      />
    </>
  );
}
