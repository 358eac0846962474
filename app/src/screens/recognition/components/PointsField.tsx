import {LIMITS} from '@staffroom/protocol';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from 'src/components/buttons/IconButton';
import {BareInput} from 'src/components/inputs/BareInput';
import {Field, fieldBox} from 'src/components/inputs/Field';
import {colors, radii, sizes, spacing, typography} from 'src/theme';

import {parsePoints} from '../typedPoints';

type Props = {value: string; onChange: (typed: string) => void; error?: string};

export function PointsField({value, onChange, error}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const points = parsePoints(value) || 0;
  const step = (by: number) =>
    onChange(String(Math.min(Math.max(points + by, 1), LIMITS.pointsAtOnce)));
  return (
    <Field
      label="Points"
      hint={`From 1 to ${LIMITS.pointsAtOnce}`}
      error={error}>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label="One point fewer"
          disabled={points <= 1}
          onPress={() => step(-1)}
          style={styles.step}
        />
        <BareInput
          aria-label="Points"
          aria-invalid={!!error}
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            fieldBox.idle,
            styles.input,
            !!error && fieldBox.invalid,
            isFocused && fieldBox.focused,
          ]}
        />
        <IconButton
          icon="plus"
          label="One point more"
          disabled={points >= LIMITS.pointsAtOnce}
          onPress={() => step(1)}
          style={styles.step}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  step: {
    width: sizes.field,
    height: sizes.field,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
  input: {...typography.heading, width: sizes.field * 2, textAlign: 'center'},
});
