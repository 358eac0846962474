import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

/** The props of an input that holds one of a form's values. */
export function useField<
  Values extends FieldValues,
  Parsed,
  Name extends FieldPath<Values>,
>(control: Control<Values, unknown, Parsed>, name: Name) {
  const {field, fieldState} = useController({control, name});
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}
