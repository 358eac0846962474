import {type Task, isOverdue} from '@staffroom/protocol';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from 'src/components/people/Avatar';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {usePerson} from 'src/hooks/people/usePerson';
import {type ColorName, colors, radii, sizes, spacing} from 'src/theme';

import {UNKNOWN_PERSON, dueLabel} from '../labels';
import {TaskTags} from './TaskTags';

type Props = {task: Task; now: number};

export function TaskSummary({task, now}: Props) {
  const overdue = isOverdue(task, now);
  return (
    <View style={styles.summary}>
      <Text role="heading" variant="title" selectable>
        {task.title}
      </Text>
      <TaskTags task={task} />
      {task.description !== '' && (
        <Text variant="input" color="textExplanatory" selectable>
          {task.description}
        </Text>
      )}
      <View style={styles.facts}>
        <Fact
          label="Due"
          value={dueLabel(task, now)}
          color={overdue ? 'dangerText' : 'text'}
          picture={
            <Icon
              name={overdue ? 'clock-alert-outline' : 'clock-outline'}
              color={overdue ? 'dangerText' : 'textSecondary'}
            />
          }
        />
        <PersonFact label="Assigned to" personId={task.assigneeId} />
        <PersonFact label="Assigned by" personId={task.creatorId} />
        <Fact
          label="Proof"
          value={task.proofRequired ? 'Photo required' : 'No photo needed'}
          picture={
            <Icon
              name={
                task.proofRequired ? 'camera-outline' : 'camera-off-outline'
              }
              color="textSecondary"
            />
          }
        />
      </View>
    </View>
  );
}

function PersonFact({label, personId}: {label: string; personId: string}) {
  const name = usePerson(personId)?.displayName ?? UNKNOWN_PERSON;
  return (
    <Fact
      label={label}
      value={name}
      picture={<Avatar id={personId} name={name} size="sm" />}
    />
  );
}

type FactProps = {
  label: string;
  value: string;
  picture: ReactNode;
  color?: ColorName;
};

function Fact({label, value, picture, color}: FactProps) {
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
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.md},
  facts: {
    gap: spacing.md,
    marginTop: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.fill,
  },
  fact: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  picture: {width: sizes.avatar.sm, alignItems: 'center'},
  words: {flex: 1},
});
