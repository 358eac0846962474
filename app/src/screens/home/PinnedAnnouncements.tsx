import {StyleSheet, View} from 'react-native';
import {ReadState} from 'src/components/lists/ReadState';
import {useNow} from 'src/hooks/ui/useNow';
import {announcementsApi} from 'src/redux/announcementsApi';
import {AnnouncementCard} from 'src/screens/announcements/AnnouncementCard';
import {spacing} from 'src/theme';

export function PinnedAnnouncements() {
  const now = useNow();
  const query = announcementsApi.usePinnedAnnouncementsQuery();
  const pinned = query.data?.items ?? [];
  return (
    <View style={styles.cards}>
      {pinned.map(announcement => (
        <AnnouncementCard
          key={announcement.id}
          compact
          announcement={announcement}
          now={now}
        />
      ))}
      {pinned.length === 0 && (
        <ReadState
          compact
          query={query}
          isKnown={!!query.data}
          empty={{
            icon: 'pin-outline',
            title: 'Nothing pinned',
            message: 'News that a manager pins for all staff will appear here.',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({cards: {gap: spacing.md}});
