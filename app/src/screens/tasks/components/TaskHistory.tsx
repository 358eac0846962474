import type {TaskEvent} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {Banner} from 'src/components/feedback/Banner';
import {Spinner} from 'src/components/feedback/Spinner';
import {Avatar} from 'src/components/people/Avatar';
import {Text} from 'src/components/text/Text';
import {momentLabel} from 'src/helpers/momentLabel';
import {usePerson} from 'src/hooks/people/usePerson';
import {useIsOffline} from 'src/hooks/requests/useIsOffline';
import {tasksApi} from 'src/redux/tasksApi';
import {colors, radii, spacing} from 'src/theme';

import {EVENT_PHRASES, UNKNOWN_PERSON} from '../labels';

type Props = {taskId: string; now: number};

export function TaskHistory({taskId, now}: Props) {
  const offline = useIsOffline();
  const {
    currentData,
    isError,
    isFetching,
    refetch,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
  } = tasksApi.useTaskHistoryInfiniteQuery(taskId);
  const events = currentData?.pages.flatMap(page => page.items);

  return (
    <View style={styles.history}>
      <Text role="heading" variant="strong">
        History
      </Text>
      {events?.map(event => (
        <Entry key={event.id} event={event} now={now} />
      ))}
      {!events && offline && (
        <Text color="textSecondary">
          The history will load when you are connected again.
        </Text>
      )}
      {!events && !offline && isFetching && <Spinner small />}
      {isError && !offline && (
        <Banner
          inset
          message="The latest history did not load."
          action={{label: 'Try again', onPress: () => void refetch()}}
        />
      )}
      {hasNextPage && (
        <Button
          variant="text"
          label="Show later history"
          loading={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
    </View>
  );
}

function Entry({event, now}: {event: TaskEvent; now: number}) {
  const name = usePerson(event.actorId)?.displayName ?? UNKNOWN_PERSON;
  return (
    <View style={styles.entry}>
      <Avatar id={event.actorId} name={name} size="sm" />
      <View style={styles.words}>
        <Text>
          <Text variant="label">{name}</Text> {EVENT_PHRASES[event.action]}
        </Text>
        <Text variant="caption" color="textSecondary">
          {momentLabel(event.at, now)}
        </Text>
        {!!event.note && (
          <View style={styles.note}>
            <Text selectable>{event.note}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  history: {gap: spacing.md},
  entry: {flexDirection: 'row', gap: spacing.md},
  words: {flex: 1},
  note: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.bubble,
    borderTopLeftRadius: 0,
    backgroundColor: colors.notice,
  },
});
