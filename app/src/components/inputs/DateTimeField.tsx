import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {DateTimePicker} from 'src/device/DateTimePicker';

import {Field, type FieldProps, fieldBox} from './Field';

type Props = FieldProps & {
  /** ISO 8601, or empty while no whole date and time is entered. */
  value: string;
  onChange: (value: string) => void;
  earliest?: Date;
  /** Quick choices, drawn above the picker. */
  children?: ReactNode;
};

export function DateTimeField({
  value,
  onChange,
  earliest,
  children,
  ...field
}: Props) {
  return (
    <Field {...field}>
      {children}
      <View
        style={[fieldBox.idle, styles.box, !!field.error && fieldBox.invalid]}>
        <DateTimePicker
          label={field.label}
          value={value ? new Date(value) : null}
          earliest={earliest}
          onChange={date => onChange(date?.toISOString() ?? '')}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({box: {justifyContent: 'center'}});
