import {announcementsApi, selectAnnouncement} from 'src/redux/announcementsApi';
import {useAppSelector} from 'src/redux/hooks';

export const useAnnouncement = (id: string) => ({
  query: announcementsApi.useAnnouncementQuery(id),
  announcement: useAppSelector(state => selectAnnouncement(state, id)),
});
