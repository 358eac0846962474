import {LIMITS, TASK_PRIORITIES} from '@staffroom/protocol';
import {Controller} from 'react-hook-form';
import {Button} from 'src/components/buttons/Button';
import {PillRow} from 'src/components/buttons/PillRow';
import {Banner} from 'src/components/feedback/Banner';
import {DateTimeField} from 'src/components/inputs/DateTimeField';
import {Field} from 'src/components/inputs/Field';
import {FormTextField} from 'src/components/inputs/FormTextField';
import {FormScreen} from 'src/components/layout/FormScreen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {SwitchRow} from 'src/components/lists/SwitchRow';
import {useToast} from 'src/contexts/ToastContext';
import type {ScreenProps} from 'src/navigation/types';

import {AssigneeField} from './components/AssigneeField';
import {useTaskForm} from './hooks/useTaskForm';
import {PRIORITY_LOOKS, optionsOf} from './labels';

export function TaskEditorScreen({navigation}: ScreenProps<'TaskEditor'>) {
  const toast = useToast();
  const {control, submit, isSaving, problem} = useTaskForm(task => {
    toast.show('Task assigned');
    navigation.replace('TaskDetail', {taskId: task.id});
  });

  return (
    <FormScreen
      header={
        <ScreenHeader title="New task" onBack={() => navigation.goBack()} />
      }
      footer={
        <>
          {!!problem && <Banner inset tone="danger" message={problem} />}
          <Button label="Assign task" loading={isSaving} onPress={submit} />
        </>
      }>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        limit={LIMITS.taskTitle}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Where, how, and what to look out for"
        optional
        multiline
        limit={LIMITS.taskDescription}
      />
      <Controller
        control={control}
        name="assigneeId"
        render={({field, fieldState}) => (
          <AssigneeField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="dueAt"
        render={({field, fieldState}) => (
          <DateTimeField
            label="Due"
            earliest={new Date()}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="priority"
        render={({field}) => (
          <Field label="Priority">
            <PillRow
              label="Priority"
              options={optionsOf(TASK_PRIORITIES, PRIORITY_LOOKS)}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="proofRequired"
        render={({field}) => (
          <SwitchRow
            flush
            title="Proof required"
            subtitle="It needs a photo to be marked done"
            value={!!field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}
