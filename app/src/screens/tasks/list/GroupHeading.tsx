import {StyleSheet} from 'react-native';
import {Text} from 'src/components/text/Text';
import {spacing} from 'src/theme';

import type {Heading} from './groupTasks';

export function GroupHeading({group, count, isPartial}: Heading) {
  return (
    <Text
      role="heading"
      variant="strong"
      color={group === 'Overdue' ? 'dangerText' : 'text'}
      style={styles.heading}>
      {group}
      <Text variant="label" color="textSecondary">
        {` · ${count}${isPartial ? '+' : ''}`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
});
