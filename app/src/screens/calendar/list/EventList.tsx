import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Spinner} from 'src/components/feedback/Spinner';
import {LongList} from 'src/components/lists/LongList';
import {OutOfDate, ReadState} from 'src/components/lists/ReadState';
import {usePullToRefresh} from 'src/hooks/ui/usePullToRefresh';
import {sizes, spacing} from 'src/theme';

import {DayHeading} from './DayHeading';
import {EventCard} from './EventCard';
import type {Row} from './rows';

type Props = {
  rows: Row[];
  query: {
    error?: unknown;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
    refetch: () => PromiseLike<unknown>;
  };
  isKnown: boolean;
  now: number;
  header: ReactElement;
  empty: {title: string; message: string};
  /** Beneath a month, a full-size empty state would be off the screen. */
  compact?: boolean;
};

export function EventList({
  rows,
  query,
  isKnown,
  now,
  header,
  empty,
  compact,
}: Props) {
  const pullToRefresh = usePullToRefresh(query.refetch);
  return (
    <>
      {(isKnown || rows.length > 0) && <OutOfDate {...query} />}
      <LongList
        {...pullToRefresh}
        data={rows}
        keyExtractor={({day, event}) => `${day.getTime()}/${event?.id ?? ''}`}
        getItemType={({event}) => (event ? 'event' : 'heading')}
        renderItem={({item: {day, event}}) =>
          event ? (
            <EventCard event={event} day={day} now={now} style={styles.card} />
          ) : (
            <DayHeading day={day} now={now} />
          )
        }
        onEndReached={() => {
          if (query.hasNextPage) query.fetchNextPage();
        }}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
        ListEmptyComponent={
          <View style={styles.card}>
            <ReadState
              compact={compact}
              query={query}
              isKnown={isKnown}
              empty={{icon: 'calendar-blank-outline', ...empty}}
            />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: sizes.floatingClearance},
  card: {marginHorizontal: spacing.gutter, marginBottom: spacing.md},
});
