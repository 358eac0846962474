import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from 'src/components/buttons/Touchable';
import {Text} from 'src/components/text/Text';
import {sizes, spacing} from 'src/theme';

type Props = {
  title: string;
  /** What "See all" opens, for a screen reader, which hears two of them. */
  subject: string;
  onSeeAll: () => void;
  children: ReactNode;
};

export function Section({title, subject, onSeeAll, children}: Props) {
  return (
    <View role="region" aria-label={title}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <Touchable
          aria-label={`See all ${subject}`}
          onPress={onSeeAll}
          style={styles.link}>
          <Text variant="label" color="accentText">
            See all
          </Text>
        </Touchable>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1},
  link: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingLeft: spacing.md,
  },
});
