import {LIMITS, checklistStepField} from '@staffroom/protocol';
import {useEffect, useRef} from 'react';
import type {TextInput} from 'react-native';
import {Field} from 'src/components/inputs/Field';
import {useToast} from 'src/contexts/ToastContext';

import {StepRow} from './StepRow';
import {type Step, nextStepId, splitSteps, toSteps} from './steps';

type Props = {
  value: Step[];
  onChange: (steps: Step[]) => void;
  error?: string;
};

export function ChecklistField({value: steps, onChange, error}: Props) {
  const toast = useToast();
  const inputs = useRef<(TextInput | null)[]>([]);
  const rowToFocus = useRef<number>(undefined);
  const freeId = nextStepId(steps);
  const rows =
    steps.length < LIMITS.checklistSteps
      ? [...steps, {id: freeId, text: ''}]
      : steps;
  const tidied = rows.map(({text}) => checklistStepField.safeParse(text).data);

  useEffect(() => {
    if (rowToFocus.current === undefined) return;
    inputs.current[rowToFocus.current]?.focus();
    rowToFocus.current = undefined;
  });

  const replace = (index: number, ...others: Step[]) =>
    onChange([...steps.slice(0, index), ...others, ...steps.slice(index + 1)]);

  function type(index: number, {id}: Step, text: string) {
    const lines = splitSteps(text);
    if (!lines) return replace(index, {id, text});
    const [first, ...rest] = lines;
    if (first === undefined) return replace(index);
    // Return after a step in the middle opens an empty one below it.
    if (rest.length === 0 && text.endsWith('\n') && index < steps.length - 1)
      rest.push('');
    if (
      Math.max(steps.length, index + 1) + rest.length >
      LIMITS.checklistSteps
    ) {
      return toast.error(
        `That makes more than ${LIMITS.checklistSteps} steps, so none was added.`,
      );
    }
    rowToFocus.current = index + lines.length;
    replace(index, {id, text: first}, ...toSteps(rest, freeId + 1));
  }

  const isAtFault = ({text}: Step, index: number) =>
    text.trim() !== '' &&
    (!tidied[index] || tidied.indexOf(tidied[index]) < index);

  return (
    <Field
      label="Checklist"
      optional
      error={error}
      hint={
        steps.length > 0
          ? 'Every step must be ticked before the task is done.'
          : 'Type a step, or paste a whole list.'
      }>
      {rows.map((step, index) => (
        <StepRow
          key={step.id}
          ref={input => {
            inputs.current[index] = input;
          }}
          number={index + 1}
          value={step.text}
          isInvalid={!!error && isAtFault(step, index)}
          onChangeText={text => type(index, step, text)}
          onRemove={index < steps.length ? () => replace(index) : undefined}
        />
      ))}
    </Field>
  );
}
