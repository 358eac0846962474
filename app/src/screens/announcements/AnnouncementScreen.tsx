import {hasRole} from '@staffroom/protocol';
import {failureOf} from 'src/apis/ApiError';
import {Screen} from 'src/components/layout/Screen';
import {ScreenHeader} from 'src/components/layout/ScreenHeader';
import {ReadState} from 'src/components/lists/ReadState';
import {useMe} from 'src/hooks/account/useMe';
import type {ScreenProps} from 'src/navigation/types';
import {announcementsApi, selectAnnouncement} from 'src/redux/announcementsApi';
import {useAppSelector} from 'src/redux/hooks';

import {Article} from './Article';
import {PinFooter} from './PinFooter';

export function AnnouncementScreen({
  navigation,
  route,
}: ScreenProps<'Announcement'>) {
  const {announcementId} = route.params;
  const isManager = hasRole(useMe(), 'manager');
  const query = announcementsApi.useAnnouncementQuery(announcementId);
  const announcement = useAppSelector(state =>
    selectAnnouncement(state, announcementId),
  );

  return (
    <Screen>
      <ScreenHeader title="Announcement" onBack={() => navigation.goBack()} />
      {announcement ? (
        <Article announcement={announcement} />
      ) : (
        <ReadState
          query={query}
          isKnown={!!query.error && failureOf(query.error).code === 'not_found'}
          empty={{
            icon: 'bullhorn-outline',
            title: 'No such announcement',
            message: 'The link may be incomplete.',
            action: {
              label: 'See all announcements',
              onPress: () => navigation.replace('Announcements'),
            },
          }}
        />
      )}
      {announcement && isManager && <PinFooter announcement={announcement} />}
    </Screen>
  );
}
