import {hasRole} from '@staffroom/protocol';
import {StyleSheet, View} from 'react-native';
import {FloatingButton} from 'src/components/buttons/FloatingButton';
import {Spinner} from 'src/components/feedback/Spinner';
import {Screen} from 'src/components/layout/Screen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {LongList} from 'src/components/lists/LongList';
import {OutOfDate, ReadState} from 'src/components/lists/ReadState';
import {useMe} from 'src/hooks/account/useMe';
import {useNow} from 'src/hooks/ui/useNow';
import {usePullToRefresh} from 'src/hooks/ui/usePullToRefresh';
import type {ScreenProps} from 'src/navigation/types';
import {announcementsApi} from 'src/redux/announcementsApi';
import {sizes, spacing} from 'src/theme';

import {AnnouncementCard} from './AnnouncementCard';

export function AnnouncementsScreen({
  navigation,
}: ScreenProps<'Announcements'>) {
  const isManager = hasRole(useMe(), 'manager');
  const now = useNow();
  const query = announcementsApi.useAnnouncementsInfiniteQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);

  return (
    <Screen>
      <ScreenHeader title="Announcements" onBack={() => navigation.goBack()} />
      {query.data && <OutOfDate {...query} />}
      <LongList
        {...pullToRefresh}
        data={query.data?.pages.flatMap(page => page.items) ?? []}
        keyExtractor={({id}) => id}
        renderItem={({item}) => (
          <View style={styles.row}>
            <AnnouncementCard announcement={item} now={now} />
          </View>
        )}
        onEndReached={() => {
          if (query.hasNextPage) void query.fetchNextPage();
        }}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
        ListEmptyComponent={
          <ReadState
            query={query}
            isKnown={!!query.data}
            empty={{
              icon: 'bullhorn-outline',
              title: 'No announcements yet',
              message: isManager
                ? 'Tap the pink button to tell all staff something.'
                : 'When a manager has news for all staff, it appears here.',
            }}
          />
        }
      />
      {isManager && (
        <FloatingButton
          label="New announcement"
          onPress={() => navigation.navigate('NewAnnouncement')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: sizes.floatingClearance},
  row: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.md},
});
