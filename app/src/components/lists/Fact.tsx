import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'src/components/text/Text';
import {type ColorName, sizes, spacing} from 'src/theme';

type Props = {
  label: string;
  value: string;
  picture: ReactNode;
  color?: ColorName;
  right?: ReactNode;
};

export function Fact({label, value, picture, color, right}: Props) {
  return (
    <View style={styles.fact}>
      <View style={styles.picture}>{picture}</View>
      <View style={styles.words}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="name" color={color}>
          {value}
        </Text>
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  picture: {width: sizes.avatar.sm, alignItems: 'center'},
  words: {flex: 1},
});
