import {StyleSheet} from 'react-native';
import {Text} from 'src/components/text/Text';
import {borders, colors, spacing} from 'src/theme';

type Props = {children: string};

export function SectionTitle({children}: Props) {
  return (
    <Text
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    borderTopWidth: borders.thin,
    borderColor: colors.divider,
  },
});
