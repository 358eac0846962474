import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {Card} from 'src/components/layout/Card';
import {ListRow} from 'src/components/lists/ListRow';
import {Icon, type IconName} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {sizes, spacing} from 'src/theme';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action?: {label: string; onPress: () => void};
  /** A card, for one section of a screen. */
  compact?: boolean;
};

export function EmptyState({icon, title, message, action, compact}: Props) {
  if (compact) {
    return (
      <Card>
        <ListRow
          icon={icon}
          title={title}
          subtitle={message}
          style={styles.row}
        />
        {action && <Button compact variant="secondary" {...action} />}
      </Card>
    );
  }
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
  row: {minHeight: 0, paddingHorizontal: 0, paddingVertical: 0},
  title: {marginTop: spacing.lg, marginBottom: spacing.sm},
  message: {maxWidth: sizes.explanation},
  action: {marginTop: spacing.xl},
});
