import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';

type Props<Values extends FieldValues, Parsed> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Parsed = Values>({
  control,
  name,
  ...rest
}: Props<Values, Parsed>) {
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name});
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
