import type {Task} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {ListRow} from 'src/components/lists/ListRow';
import {Icon} from 'src/components/text/Icon';
import {Text} from 'src/components/text/Text';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import {useAppDispatch} from 'src/redux/hooks';
import {ticksChanged} from 'src/redux/taskWork/taskWorkSlice';
import {sizes, spacing} from 'src/theme';

import {Section} from './Section';
import {tickedSteps} from './tickedSteps';
import {useTaskWork} from './useTaskWork';

type Props = {task: Task; canTick: boolean};

export function Checklist({task: {id, checklist}, canTick}: Props) {
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const {place, checked: unsent} = useTaskWork(id);
  const ticked = tickedSteps(checklist);

  function toggle(text: string) {
    const checked = ticked.includes(text)
      ? ticked.filter(other => other !== text)
      : [...ticked, text];
    dispatch(ticksChanged({...place, checked}));
  }

  return (
    <Section
      title="Checklist"
      aside={`${ticked.length} of ${checklist.length}`}>
      <View style={styles.steps}>
        {checklist.map(({text, done}) => (
          <ListRow
            key={text}
            title={text}
            filled={canTick}
            left={
              <View
                {...(!canTick && {
                  accessible: true,
                  role: 'img',
                  'aria-label': done ? 'Ticked' : 'Not ticked',
                })}>
                <Icon
                  name={done ? 'check-circle' : 'circle-outline'}
                  color={done ? 'accent' : 'fieldBorder'}
                />
              </View>
            }
            role="checkbox"
            checked={done}
            onPress={canTick ? () => toggle(text) : undefined}
            style={!canTick && styles.readOnly}
          />
        ))}
      </View>
      {unsent && offline && (
        <Text variant="explanation" color="textSecondary">
          Your ticks are kept on this device, and go when you reconnect.
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  steps: {gap: spacing.sm},
  readOnly: {
    minHeight: sizes.icon.lg,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
