import {type Task, isOverdue} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Card} from 'src/components/layout/Card';
import {Avatar} from 'src/components/people/Avatar';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {usePerson} from 'src/hooks/people/usePerson';
import {colors, spacing} from 'src/theme';

import {UNKNOWN_PERSON, dueLabel} from '../labels';
import {TaskTags} from './TaskTags';

type Props = {
  task: Task;
  now: number;
  /** Among one's own tasks, the name worth showing is of whoever gave it. */
  shows: 'assignee' | 'creator';
  onPress: () => void;
};

export function TaskCard({task, now, shows, onPress}: Props) {
  const personId = task[`${shows}Id`];
  const name = usePerson(personId)?.displayName ?? UNKNOWN_PERSON;
  const overdue = isOverdue(task, now);
  const dueColor = overdue ? 'dangerText' : 'textSecondary';
  return (
    <Card onPress={onPress} style={[styles.card, overdue && styles.overdue]}>
      <View style={styles.heading}>
        <Text variant="name" numberOfLines={2}>
          {task.title}
        </Text>
        <View style={styles.line}>
          <Icon
            name={overdue ? 'clock-alert-outline' : 'clock-outline'}
            size="sm"
            color={dueColor}
          />
          <Text
            variant={overdue ? 'label' : 'body'}
            color={dueColor}
            style={styles.shrinks}>
            {dueLabel(task, now)}
          </Text>
        </View>
      </View>
      <View style={styles.footer}>
        <TaskTags task={task} />
        <View style={[styles.line, styles.shrinks]}>
          <Avatar id={personId} name={name} size="xs" />
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.shrinks}>
            {shows === 'creator' ? `From ${name}` : name}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  overdue: {borderColor: colors.danger, backgroundColor: colors.dangerWash},
  heading: {gap: spacing.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  shrinks: {flexShrink: 1},
});
