import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'src/components/text/Text';
import {colors, radii, spacing} from 'src/theme';

type Props = {title: string; text: string; children?: ReactNode};

/** Someone's words that must not be missed. */
export function Callout({title, text, children}: Props) {
  return (
    <View style={styles.callout}>
      <Text variant="label" color="warningText">
        {title}
      </Text>
      <Text variant="input" selectable>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.notice,
  },
});
