import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {Icon, type IconName} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {sizes, spacing} from 'src/theme';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void};
};

export function EmptyState({icon, title, message, action}: Props) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size="xl" color="fieldBorder" />
      <Text role="heading" variant="strong" centered style={styles.title}>
        {title}
      </Text>
      <Text
        variant="explanation"
        color="textExplanatory"
        centered
        style={styles.message}>
        {message}
      </Text>
      {action && <Button compact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl * 2,
  },
  title: {marginTop: spacing.lg, marginBottom: spacing.sm},
  message: {maxWidth: sizes.explanation},
  action: {marginTop: spacing.xl},
});
