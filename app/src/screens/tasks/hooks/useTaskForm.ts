import {zodResolver} from '@hookform/resolvers/zod';
import {type Task, dueDateProblem, taskInputSchema} from '@staffroom/protocol';
import {setHours, startOfTomorrow} from 'date-fns';
import {useForm} from 'react-hook-form';
import {failureOf} from 'src/apis/ApiError';
import {problemLabel} from 'src/helpers/problemLabel';
import {useIdempotencyKey} from 'src/hooks/requests/useIdempotencyKey';
import {useLeaveGuard} from 'src/hooks/ui/useLeaveGuard';
import {useAppDispatch} from 'src/redux/hooks';
import {storeTask, tasksApi} from 'src/redux/tasksApi';

const END_OF_WORKDAY = 17;

const formSchema = taskInputSchema.extend({
  dueAt: taskInputSchema.shape.dueAt.superRefine((dueAt, context) => {
    const problem = dueDateProblem(dueAt, Date.now());
    if (problem) context.addIssue(problem);
  }),
});

export function useTaskForm(onCreated: (task: Task) => void) {
  const dispatch = useAppDispatch();
  const withKey = useIdempotencyKey();
  const [createTasks] = tasksApi.useCreateTasksMutation();
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      title: '',
      description: '',
      assigneeId: '',
      priority: 'normal',
      dueAt: setHours(startOfTomorrow(), END_OF_WORKDAY).toISOString(),
      proofRequired: true,
    },
  });
  const markSaved = useLeaveGuard(formState.isDirty);

  const submit = handleSubmit(async input => {
    try {
      const {
        items: [task],
      } = await withKey(input, key =>
        createTasks({
          input: {...input, assigneeIds: [input.assigneeId]},
          key,
        }).unwrap(),
      );
      if (!task) return;
      dispatch(storeTask(task));
      markSaved();
      onCreated(task);
    } catch (error) {
      const field = formSchema.keyof().safeParse(failureOf(error).field).data;
      setError(field ?? 'root', {message: problemLabel(error)});
    }
  });

  return {
    control,
    submit,
    isSaving: formState.isSubmitting,
    problem: formState.errors.root?.message,
  };
}
