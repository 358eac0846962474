import {useRef} from 'react';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {failureOf} from 'src/apis/ApiError';

/**
 * Submits a form, once at a time. A failure goes beside the field that it names, or else into
 * `formState.errors.root`, and what was typed stays.
 */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  send: (values: Parsed) => Promise<void>,
) {
  const isSending = useRef(false);
  return () =>
    form.handleSubmit(async values => {
      if (isSending.current) return;
      isSending.current = true;
      try {
        await send(values);
      } catch (error) {
        const {field = '', message} = failureOf(error);
        const isOnForm = field in form.getValues();
        form.setError(isOnForm ? (field as FieldPath<Values>) : 'root', {
          message,
        });
      } finally {
        isSending.current = false;
      }
    })();
}
