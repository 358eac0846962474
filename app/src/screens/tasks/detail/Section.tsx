import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {Text} from 'src/components/text/Text';
import {spacing} from 'src/theme';

type Props = Pick<ViewProps, 'onLayout'> & {
  title: string;
  aside?: string;
  children: ReactNode;
};

export function Section({title, aside, onLayout, children}: Props) {
  return (
    <View
      role="group"
      aria-label={title}
      onLayout={onLayout}
      style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        {!!aside && <Text color="textSecondary">{aside}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
