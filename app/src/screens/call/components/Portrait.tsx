import type {ComponentProps, PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Avatar} from 'src/components/people/Avatar';
import {Text} from 'src/components/text/Text';
import {spacing} from 'src/theme';

type Props = PropsWithChildren<{
  avatar: ComponentProps<typeof Avatar>;
  title: string;
}>;

/** Who a call is with, in the middle of the room that it is given. */
export function Portrait({avatar, title, children}: Props) {
  return (
    <ScrollView contentContainerStyle={styles.portrait}>
      <Avatar {...avatar} size="xl" />
      <Text
        role="heading"
        variant="title"
        centered
        numberOfLines={3}
        style={styles.title}>
        {title}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  portrait: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  title: {alignSelf: 'stretch', marginTop: spacing.sm},
});
