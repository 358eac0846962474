import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Touchable} from 'src/components/buttons/Touchable';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {spacing} from 'src/theme';

import {Field, type FieldProps, fieldBox} from './Field';

type Props = FieldProps & {
  value?: string;
  placeholder: string;
  left?: ReactNode;
  /** Opens the choices. */
  onPress: () => void;
};

export function SelectField({
  value,
  placeholder,
  left,
  onPress,
  ...field
}: Props) {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value ?? placeholder}`}
        onPress={() => onPress()}
        style={[fieldBox.idle, styles.box, !!field.error && fieldBox.invalid]}>
        {left}
        <Text
          variant="input"
          color={value ? 'text' : 'placeholder'}
          numberOfLines={1}
          style={styles.value}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  value: {flex: 1},
});
